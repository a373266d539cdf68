import { createEngineTable, createModelTable } from '../codeTable'
import type { VinFormat } from '../vinFormat'

/** Positions 7–9 are the chassis code. */
const MODELS = createModelTable(7, [
  ['K1[1-3]', 'Micra', 'hatchback'],
  ['E1[12]', 'Note', 'hatchback'],
  ['C11', 'Tiida', null],
  ['N1[56] G15', 'Almera', null],
  ['P1[0-2]', 'Primera', null],
  ['A3[23]', 'Maxima', 'sedan'],
  ['J3[12]', 'Teana', 'sedan'],
  ['ZE[01]', 'Leaf', 'hatchback'],
  ['F1[56]', 'Juke', 'suv'],
  ['J1[0-2]', 'Qashqai', 'suv'],
  ['T3[0-2]', 'X-Trail', 'suv'],
  ['Z5[0-2]', 'Murano', 'suv'],
  ['R20', 'Terrano', 'suv'],
  ['R5[0-2]', 'Pathfinder', 'suv'],
  ['Y6[0-2]', 'Patrol', 'suv'],
  ['D2[23] D40', 'Navara', 'pickup'],
])

export const NISSAN_FORMATS: VinFormat[] = [
  {
    make: 'Nissan',
    pattern: /^(JN1|SJN|VSK|MNT|MDH|Z8N|3N1)[A-Z]{3}([A-Z]\d\d|ZE[01])/,
    tables: [MODELS, createEngineTable(7, [['ZE', 0, 'electric']])],
  },
]
