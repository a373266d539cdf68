import type { YearDecoder } from './vinFormat'

const YEAR_CODES = 'ABCDEFGHJKLMNPRSTVWXY123456789'
const FIRST_CODED_YEAR = 1980

/** The codes repeat every 30 years; returns the most recent year for `code` that is at most `latestYear`. */
export const decodeYearCode = (code: string, latestYear: number): number | undefined => {
  const codeIndex = YEAR_CODES.indexOf(code)
  if (codeIndex === -1) {
    return undefined
  }
  return latestYear - ((latestYear - FIRST_CODED_YEAR - codeIndex) % YEAR_CODES.length)
}

/** Reads position 10. A model year can be one ahead of the calendar. */
export const decodeModelYear: YearDecoder = (vin, currentYear) => decodeYearCode(vin[9], currentYear + 1)
