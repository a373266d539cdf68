import { listCodedYears } from '../yearCodes'
import { findMatchingRules, hasModelRules, RULE_FIELDS, type SchemaRule, splitPattern } from './schemaRules'
import type { VinManufacturer, VinTables } from './vinTables'

export interface SchemaMatch {
  year: number
  /** The rules that match the VIN. At least one names a model. */
  rules: SchemaRule[]
  /** How many of positions 4 to 8 those rules constrain. */
  explainedPositionCount: number
}

/** Positions 4 to 8, as offsets into a rule's pattern. */
const DESCRIPTOR_OFFSETS = [0, 1, 2, 3, 4]

export const findManufacturer = (vin: string, tables: VinTables): VinManufacturer | undefined =>
  tables.manufacturers[vin.slice(0, 3) + vin.slice(11, 14)] ?? tables.manufacturers[vin.slice(0, 3)]

/**
 * Lists the years that position 10 can mean, the likelier first. A letter in position 7 marks the cycle that began
 * in 2010. A digit marks the cycle before it, except on vehicles over 10,000 lb.
 */
export const listModelYearCandidates = (vin: string, currentYear: number): number[] => {
  const years = listCodedYears(vin[9], currentYear + 1)
  return /\d/.test(vin[6]) ? years : years.slice(-1)
}

const countExplainedPositions = (rules: SchemaRule[]): number => {
  const patterns = rules.map(({ pattern }) => splitPattern(pattern))
  return DESCRIPTOR_OFFSETS.filter((offset) => patterns.some((tokens) => (tokens[offset] ?? '*') !== '*')).length
}

const isModelRule = ({ field }: SchemaRule): boolean => field === RULE_FIELDS.model

/**
 * Takes the rules of the schema that names a model and explains most of `vin`. Fields that it lacks come from the
 * schemas without models, in which General Motors and Chrysler list the engines and bodies of a whole range.
 */
const matchSchemas = (vin: string, schemas: string[]): SchemaRule[] | undefined => {
  const [modelSchemaRules] = schemas
    .filter(hasModelRules)
    .map((schema) => findMatchingRules(schema, vin))
    .filter((rules) => rules.some(isModelRule))
    .sort((left, right) => countExplainedPositions(right) - countExplainedPositions(left))
  if (!modelSchemaRules) {
    return undefined
  }
  const sharedRules = schemas
    .filter((schema) => !hasModelRules(schema))
    .flatMap((schema) => findMatchingRules(schema, vin))
    .filter(({ field }) => !modelSchemaRules.some((rule) => rule.field === field))
  return [...modelSchemaRules, ...sharedRules]
}

/** Returns null when no schema of the VIN's manufacturer and model year names a model for `vin`. */
export const matchUsSchemas = (vin: string, tables: VinTables, currentYear: number): SchemaMatch | null => {
  const references = findManufacturer(vin, tables)?.schemas ?? []
  for (const year of listModelYearCandidates(vin, currentYear)) {
    const schemas = references
      .filter(([yearFrom, yearTo]) => yearFrom <= year && year <= yearTo)
      .map(([, , schemaIndex]) => tables.schemas[schemaIndex])
    const rules = matchSchemas(vin, schemas)
    if (rules) {
      return { year, rules, explainedPositionCount: countExplainedPositions(rules) }
    }
  }
  return null
}
