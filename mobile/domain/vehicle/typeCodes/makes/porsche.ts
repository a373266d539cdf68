import { createEngineTable, createModelTable } from '../codeTable'
import type { VinFormat } from '../vinFormat'

/** Position 3 is 0 for a car and 1 for an SUV; positions 7–8 are the type and 11 the plant. */
const MODELS = createModelTable(3, [
  ['1ZZZ9[P2Y]', 'Cayenne', 'suv', 2002],
  ['1ZZZ95 1ZZZXA', 'Macan', 'suv', 2013],
  ['0ZZZ97 0ZZZYA', 'Panamera', 'hatchback', 2009],
  ['0ZZZY1', 'Taycan', null, 2019],
  ['0ZZZ98..L', 'Carrera GT', null, 2004, 2006],
  ['0ZZZ98', 'Boxster', null, 1996, 2005],
  ['0ZZZ98', ['Boxster', 'Cayman'], null, 2006],
  ['0ZZZ9[16]', '911', null, 1980],
  ['0ZZZ99', '911', null],
])

export const PORSCHE_FORMATS: VinFormat[] = [
  {
    make: 'Porsche',
    pattern: /^WP[01]ZZZ/,
    yearPosition: 10,
    tables: [MODELS, createEngineTable(7, [['XA Y1', 0, 'electric']])],
  },
]
