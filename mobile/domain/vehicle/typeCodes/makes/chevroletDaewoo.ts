import { createModelTable } from '../codeTable'
import type { VinFormat } from '../vinFormat'

/** Position 4 is the platform and positions 6–7 are the body. */
const CHEVROLET_MODELS = createModelTable(4, [
  ['M', 'Spark', 'hatchback', 2005],
  ['[ST]', 'Aveo', null, 2003],
  ['N', 'Lacetti', null, 2003],
  ['J.7', 'Trax', 'suv', 2012],
  ['J', 'Cruze', null, 2009],
  ['L', 'Epica', 'sedan', 2006],
  ['G', 'Malibu', 'sedan', 2011],
  ['C.2', 'Captiva', 'suv', 2006],
  ['U', 'Rezzo', 'van', 2004],
  ['Y', 'Orlando', 'van', 2010],
])

const DAEWOO_MODELS = createModelTable(1, [
  ['KL[AY]4 XWB4', 'Matiz', 'hatchback', 1998],
  ['KLATF19 KLATF68 XWB3', 'Nexia', null, 1994],
  ['KLATF69 KLATF48 SUPT', 'Lanos', null, 1997],
  ['KLAJF19', 'Espero', 'sedan', 1991],
  ['KLAJ SUPJ', 'Nubira', null, 1997, 2004],
])

export const CHEVROLET_DAEWOO_FORMATS: VinFormat[] = [
  // Korean-market cars kept Daewoo's manufacturer codes after the make became Chevrolet in 2011 (year code B).
  { make: 'Chevrolet', pattern: /^KL1|^Y6D[NS]|^KL[AY].{6}[B-L]/, yearPosition: 10, tables: [CHEVROLET_MODELS] },
  { make: 'Daewoo', pattern: /^KL[AY].{6}[R-Y1-9]|^SUP|^XWB[34]/, yearPosition: 10, tables: [DAEWOO_MODELS] },
]
