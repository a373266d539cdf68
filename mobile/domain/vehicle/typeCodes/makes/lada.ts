import { createEngineTable, createModelTable } from '../codeTable'
import type { VinFormat } from '../vinFormat'
import { decodeModelYear } from '../yearCodes'

export const LADA_FORMATS: VinFormat[] = [
  {
    make: 'Lada',
    pattern: /^XTA/,
    decodeYear: decodeModelYear,
    tables: [createModelTable(4, [['2121 2131', 'Niva', 'suv']]), createEngineTable(4, [['2121[34]', 1690, 'petrol']])],
  },
]
