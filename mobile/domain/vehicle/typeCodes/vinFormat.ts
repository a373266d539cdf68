import type { DecodedVehicle } from '../decodedVehicle'
import { listCodedYears } from '../yearCodes'
import type { CodeRule, CodeTable } from './codeTable'

/** One manufacturer's layout of the 17 characters. */
export interface VinFormat {
  make: string
  /** Selects the VINs in this layout. */
  pattern: RegExp
  /** The 1-based position of the year code; absent when the layout has none. */
  yearPosition?: number
  /** Each table contributes its first matching rule. A later table overrides the fields of an earlier one. */
  tables: CodeTable[]
}

const coversYear = (rule: CodeRule, year: number): boolean => year >= rule.firstYear && year <= rule.lastYear

const matchesRule = (rule: CodeRule, vin: string, candidateYears: number[]): boolean =>
  rule.pattern.test(vin) && (candidateYears.length === 0 || candidateYears.some((year) => coversYear(rule, year)))

/** Each matching rule narrows the candidates for the year code. The result has a year only when exactly one remains. */
export const decodeVinFormat = (format: VinFormat, vin: string, currentYear: number): DecodedVehicle => {
  const vehicle: DecodedVehicle = { make: format.make }
  const latestModelYear = currentYear + 1
  let candidateYears = format.yearPosition ? listCodedYears(vin[format.yearPosition - 1], latestModelYear) : []

  for (const table of format.tables) {
    const matchingRule = table.find((rule) => matchesRule(rule, vin, candidateYears))
    if (matchingRule) {
      Object.assign(vehicle, matchingRule.fields)
      candidateYears = candidateYears.filter((year) => coversYear(matchingRule, year))
    }
  }

  return candidateYears.length === 1 ? { ...vehicle, year: candidateYears[0] } : vehicle
}
