export const YEAR_CODES = 'ABCDEFGHJKLMNPRSTVWXY123456789'
export const FIRST_CODED_YEAR = 1980

export const YEAR_CYCLE_LENGTH = YEAR_CODES.length

/** Lists each year up to `latestYear` that `code` can stand for; empty when `code` is not a year code. */
export const listCodedYears = (code: string, latestYear: number): number[] => {
  const codeIndex = YEAR_CODES.indexOf(code)
  if (codeIndex === -1) {
    return []
  }
  const years: number[] = []
  for (let year = FIRST_CODED_YEAR + codeIndex; year <= latestYear; year += YEAR_CYCLE_LENGTH) {
    years.push(year)
  }
  return years
}
