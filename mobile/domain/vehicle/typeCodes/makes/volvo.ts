import { createModelTable } from '../codeTable'
import type { VinFormat } from '../vinFormat'

/** Position 4 is the platform and 5 the body. */
const MODELS = createModelTable(4, [
  ['MK', 'C30', 'hatchback', 2006],
  ['VS MS', 'S40', 'sedan', 1995],
  ['RS FS ZS', 'S60', 'sedan', 2000],
  ['TS AS', 'S80', 'sedan', 1998],
  ['PS', 'S90', 'sedan', 2016],
  ['VW MV MZ', 'V40', 'hatchback', 1995],
  ['MW', 'V50', 'hatchback', 2003],
  ['FW ZW', 'V60', 'hatchback', 2010],
  ['SW BW', 'V70', 'hatchback', 2000],
  ['PW', 'V90', 'hatchback', 2016],
  ['XZ', 'XC40', 'suv', 2017],
  ['DZ UZ', 'XC60', 'suv', 2008],
  ['SZ BZ', 'XC70', 'suv', 2000],
  ['C[MNTYZ] L[CF]', 'XC90', 'suv', 2002],
])

export const VOLVO_FORMATS: VinFormat[] = [{ make: 'Volvo', pattern: /^(YV1|LYV)/, yearPosition: 10, tables: [MODELS] }]
