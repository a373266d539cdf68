import { createModelTable } from '../codeTable'
import type { VinFormat } from '../vinFormat'

/** Positions 5–7 are the chassis code. */
const MODELS = createModelTable(4, [
  ['.Z[ACD]', 'Swift', 'hatchback'],
  ['[EG]Y', 'SX4', null],
  ['JY', 'SX4 S-Cross', 'suv'],
  ['LY ET', 'Vitara', 'suv'],
  ['[FJ]T', 'Grand Vitara', 'suv'],
  ['.JB', 'Jimny', 'suv'],
  ['MH .FH', 'Ignis', 'hatchback'],
  ['EX', 'Splash', 'hatchback'],
  ['ER', 'Liana', null],
  ['FR', 'Kizashi', 'sedan'],
])

export const SUZUKI_FORMATS: VinFormat[] = [{ make: 'Suzuki', pattern: /^(JSA|TSM)/, tables: [MODELS] }]
