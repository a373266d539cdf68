import { createModelTable } from '../codeTable'
import type { VinFormat } from '../vinFormat'

/** Positions 4–5 are the platform. */
const MODELS = createModelTable(4, [
  ['D[EJY]', 'Mazda2', null],
  ['B[KLMNP]', 'Mazda3', null],
  ['C[RW]', 'Mazda5', 'van'],
  ['G[GHJLY]', 'Mazda6', null],
  ['B[AGJ]', '323', null],
  ['G[DEFW]', '626', null],
  ['CP', 'Premacy', 'van'],
  ['LW', 'MPV', 'van'],
  ['N[A-D]', 'MX-5', null],
  ['[FS]E', 'RX-8', null],
  ['DK', 'CX-3', 'suv'],
  ['DM', 'CX-30', 'suv'],
  ['K[EF]', 'CX-5', 'suv'],
  ['ER', 'CX-7', 'suv'],
  ['T[BC]', 'CX-9', 'suv'],
  ['EP', 'Tribute', 'suv'],
])

export const MAZDA_FORMATS: VinFormat[] = [{ make: 'Mazda', pattern: /^(JM[Z067]|RUM)/, tables: [MODELS] }]
