import type { CodeTable } from '../codeTable'
import type { VinFormat } from '../vinFormat'

/**
 * Creates the two layouts that Hyundai and Kia share. In Korea and Europe, position 9 is a letter for the drive and
 * gearbox. A market that requires a check digit there has its own engine codes, so only `models` applies to it.
 */
export const createKoreanFormats = (
  make: string,
  pattern: RegExp,
  models: CodeTable,
  engines: CodeTable,
): VinFormat[] => [
  {
    make,
    pattern: new RegExp(`^(?=.{8}[A-W])(?:${pattern.source})`),
    yearPosition: 10,
    tables: [models, engines],
  },
  { make, pattern, yearPosition: 10, tables: [models] },
]
