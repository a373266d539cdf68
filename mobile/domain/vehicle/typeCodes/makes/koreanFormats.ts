import { type CodeTable, createSteeringTable } from '../codeTable'
import type { VinFormat } from '../vinFormat'

const STEERING_SIDES = createSteeringTable(9, { left: '[A-DP]', right: '[LMR]' })

/**
 * Creates the two layouts that Hyundai and Kia share. In Korea and Europe, position 9 is a letter for the steering side
 * and gearbox. A market that requires a check digit there has its own engine codes, so only `models` applies to it.
 */
export const createKoreanFormats = (
  make: string,
  pattern: RegExp,
  models: CodeTable,
  engines: CodeTable,
): VinFormat[] => [
  {
    make,
    pattern: new RegExp(`^(?=.{8}[A-W])${pattern.source}`),
    yearPosition: 10,
    tables: [models, engines, STEERING_SIDES],
  },
  { make, pattern, yearPosition: 10, tables: [models] },
]
