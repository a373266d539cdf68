import type { DecodedVehicle } from '../decodedVehicle'
import { BODY_TYPES, type Fuel, FUELS } from '../vehicle'
import type { SchemaMatch } from './matchUsSchemas'
import { RULE_FIELDS, type RuleField, type SchemaRule, splitPattern } from './schemaRules'
import type { VinTables } from './vinTables'

/** One engine is often listed both in exact cc and in rounded litres. */
const ENGINE_TOLERANCE_CC = 100

const LITERAL_WEIGHT = 10
const SET_WEIGHT = 9

/** A literal character counts for more than a set, and a wildcard for nothing. */
const getSpecificity = ({ pattern }: SchemaRule): number =>
  splitPattern(pattern)
    .filter((token) => token !== '*')
    .reduce((sum, token) => sum + (token.length === 1 ? LITERAL_WEIGHT : SET_WEIGHT), 0)

/** Returns the distinct values of the most specific rules for `field`. More than one means that they conflict. */
const listValues = (rules: SchemaRule[], field: RuleField): number[] => {
  const fieldRules = rules.filter((rule) => rule.field === field)
  const maxSpecificity = Math.max(...fieldRules.map(getSpecificity))
  return [...new Set(fieldRules.filter((rule) => getSpecificity(rule) === maxSpecificity).map(({ value }) => value))]
}

const getUnanimousValue = <Value>(values: Value[]): Value | undefined =>
  values.every((value) => value === values[0]) ? values[0] : undefined

/** Of "Civic" and "Civic Si", returns the name that is true of both. */
const getCommonModel = (models: string[]): string | undefined =>
  models.find((candidate) => models.every((model) => model === candidate || model.startsWith(`${candidate} `)))

const readEngineCc = (rules: SchemaRule[]): number | undefined => {
  const values = listValues(rules, RULE_FIELDS.engineCc)
  return Math.max(...values) - Math.min(...values) < ENGINE_TOLERANCE_CC ? values[0] : undefined
}

const readFuel = (rules: SchemaRule[]): Fuel | undefined => {
  const primaryFuels = listValues(rules, RULE_FIELDS.primaryFuel).map((index) => FUELS[index])
  const fuels = [...primaryFuels, ...listValues(rules, RULE_FIELDS.secondaryFuel).map((index) => FUELS[index])]
  const hasCombustionEngine =
    fuels.some((fuel) => fuel !== 'electric') || rules.some(({ field }) => field === RULE_FIELDS.engineCc)
  const isHybrid = fuels.includes('hybrid') || (fuels.includes('electric') && hasCombustionEngine)
  return isHybrid ? 'hybrid' : getUnanimousValue(primaryFuels)
}

/** Converts the matching rules to fields. A field whose rules conflict is undefined. */
export const readSchemaMatch = ({ year, rules }: SchemaMatch, tables: VinTables): DecodedVehicle => {
  const models = listValues(rules, RULE_FIELDS.model).map((index) => tables.models[index])
  const fuel = readFuel(rules)
  return {
    make: getUnanimousValue(models.map(([make]) => make)),
    model: getCommonModel(models.map(([, model]) => model)),
    year,
    engineCc: fuel === 'electric' ? 0 : readEngineCc(rules),
    fuel,
    bodyType: getUnanimousValue(listValues(rules, RULE_FIELDS.bodyType).map((index) => BODY_TYPES[index])),
  }
}
