import { createEngineTable, createModelTable } from '../codeTable'
import type { VinFormat } from '../vinFormat'

/** Positions 4–8 are the factory index, which is also the name of the older models. */
const MODELS = createModelTable(4, [
  ['2101', '2101', 'sedan', 1980],
  ['2103', '2103', 'sedan', 1980],
  ['2104', '2104', 'hatchback', 1984],
  ['2105', '2105', 'sedan', 1981],
  ['2106', '2106', 'sedan', 1980],
  ['2107', '2107', 'sedan', 1983],
  ['2108', '2108', 'hatchback', 1984],
  ['21099', '21099', 'sedan', 1990],
  ['2109', '2109', 'hatchback', 1987],
  ['2110', '2110', 'sedan', 1995],
  ['2111', '2111', 'hatchback', 1997],
  ['2112', '2112', 'hatchback', 1998],
  ['2113', '2113', 'hatchback', 2004],
  ['2114', '2114', 'hatchback', 2001],
  ['2115', '2115', 'sedan', 1997],
  ['21214', 'Niva', 'suv', 2000],
  ['21213 2131', 'Niva', 'suv', 1993],
  ['2121[0-2]', 'Niva', 'suv', 1980],
  ['111[789]', 'Kalina', null, 2004],
  ['219[24]', 'Kalina', 'hatchback', 2013, 2018],
  ['219', 'Granta', null, 2011],
  ['217', 'Priora', null, 2007],
  ['GF', 'Vesta', null, 2015],
  ['GA', 'XRAY', 'hatchback', 2015],
  ['[FKR]S0', 'Largus', 'van', 2012],
])

const ENGINES = createEngineTable(4, [
  ['21050 21063', 1294, 'petrol'],
  ['21043 21053 21061 21070', 1452, 'petrol'],
  ['21083 2109[39]', 1499, 'petrol'],
  ['21054 21060 21074 21210', 1569, 'petrol'],
  ['217 219', 1596, 'petrol'],
  ['2121[34] 21310', 1690, 'petrol'],
])

export const LADA_FORMATS: VinFormat[] = [
  { make: 'Lada', pattern: /^XTA/, yearPosition: 10, tables: [MODELS, ENGINES] },
]
