import { findMatchingRules, RULE_FIELDS, type SchemaRule, splitPattern } from './schemaRules'
import type { VinManufacturer, VinTables } from './vinTables'

export interface SchemaMatch {
  year: number
  /** The rules of one schema that match the VIN. At least one names a model. */
  rules: SchemaRule[]
  /** How many of positions 4 to 8 those rules constrain. */
  explainedPositionCount: number
}

const YEAR_CODES = 'ABCDEFGHJKLMNPRSTVWXY123456789'
const FIRST_CODED_YEAR = 1980
const DESCRIPTOR_OFFSETS = [0, 1, 2, 3, 4]

export const findManufacturer = (vin: string, tables: VinTables): VinManufacturer | undefined =>
  tables.manufacturers[vin.slice(0, 3) + vin.slice(11, 14)] ?? tables.manufacturers[vin.slice(0, 3)]

/**
 * Lists the years that position 10 can mean, the likelier first. A letter in position 7 marks the cycle that began
 * in 2010, but vehicles over 10,000 lb are exempt from that rule.
 */
export const listModelYearCandidates = (vin: string, currentYear: number): number[] => {
  const codeIndex = YEAR_CODES.indexOf(vin[9])
  if (codeIndex === -1) {
    return []
  }
  const earlierYear = FIRST_CODED_YEAR + codeIndex
  const laterYear = earlierYear + YEAR_CODES.length
  const years = /\d/.test(vin[6]) ? [earlierYear, laterYear] : [laterYear, earlierYear]
  return years.filter((year) => year <= currentYear + 1)
}

const countExplainedPositions = (rules: SchemaRule[]): number => {
  const patterns = rules.map(({ pattern }) => splitPattern(pattern))
  return DESCRIPTOR_OFFSETS.filter((offset) => patterns.some((tokens) => (tokens[offset] ?? '*') !== '*')).length
}

/** Returns the schemas that name a model for `vin`, the one that explains most of it first. */
export const matchUsSchemas = (vin: string, tables: VinTables, currentYear: number): SchemaMatch[] => {
  const references = findManufacturer(vin, tables)?.schemas ?? []
  for (const year of listModelYearCandidates(vin, currentYear)) {
    const matches = references
      .filter(([yearFrom, yearTo]) => yearFrom <= year && year <= yearTo)
      .map(([, , schemaIndex]) => findMatchingRules(tables.schemas[schemaIndex], vin))
      .filter((rules) => rules.some(({ field }) => field === RULE_FIELDS.model))
      .map((rules) => ({ year, rules, explainedPositionCount: countExplainedPositions(rules) }))
    if (matches.length > 0) {
      return matches.sort((left, right) => right.explainedPositionCount - left.explainedPositionCount)
    }
  }
  return []
}
