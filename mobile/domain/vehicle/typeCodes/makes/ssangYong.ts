import { createModelTable } from '../codeTable'
import type { VinFormat } from '../vinFormat'

/** Position 4 is the model line. */
const MODELS = createModelTable(4, [
  ['G 5', 'Rexton', 'suv', 2001],
  ['S', 'Kyron', 'suv', 2005],
  ['C', 'Actyon', null, 2005],
  ['L', 'Korando', 'suv', 1996],
  ['[AB7]', 'Korando', 'suv', 2010],
  ['E', 'Musso', 'suv', 1993],
  ['3', 'Tivoli', 'suv', 2015],
  ['N', 'Rodius', 'van', 2004],
])

export const SSANGYONG_FORMATS: VinFormat[] = [
  { make: 'SsangYong', pattern: /^KP[AT]/, yearPosition: 10, tables: [MODELS] },
]
