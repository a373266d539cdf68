import type { Database } from 'sql.js'
import { RULE_FIELDS, type SchemaRule, serializeRules } from '../../mobile/domain/vehicle/identifier/schemaRules'
import type { VinManufacturer, VinModel, VinTables } from '../../mobile/domain/vehicle/identifier/vinTables'
import { convertPattern } from './convertPattern'
import { getDisplayNames } from './displayNames'
import { findModelBodyTypes } from './modelBodyTypes'
import { selectModels, selectPatterns, selectSchemaUsages, selectSourceDate, type VpicPattern } from './vpicQueries'

/** Stands for a schema that its manufacturer has not closed. */
const OPEN_YEAR_TO = 9999

/** `vpicPatterns` must list the preferred source of a value first: stated before inherited, cc before litres. */
const groupRulesBySchema = (vpicPatterns: VpicPattern[]): Map<number, SchemaRule[]> => {
  const rulesBySchemaId = new Map<number, SchemaRule[]>()
  const preferredSources = new Map<string, string>()
  for (const vpicPattern of vpicPatterns) {
    const { schemaId, elementId, isInherited } = vpicPattern
    const source = `${elementId} ${isInherited}`
    for (const rule of convertPattern(vpicPattern)) {
      const ruleKey = `${schemaId} ${rule.pattern} ${rule.field}`
      if ((preferredSources.get(ruleKey) ?? source) === source) {
        preferredSources.set(ruleKey, source)
        rulesBySchemaId.set(schemaId, [...(rulesBySchemaId.get(schemaId) ?? []), rule])
      }
    }
  }
  return rulesBySchemaId
}

/** The values are vPIC's model ids before `indexModelRules`, and indexes into the models after it. */
const listModelValues = (rules: SchemaRule[]): number[] =>
  rules.filter(({ field }) => field === RULE_FIELDS.model).map(({ value }) => value)

const buildModels = (database: Database, schemas: SchemaRule[][]): Map<number, VinModel> => {
  const usedModelIds = new Set(schemas.flatMap(listModelValues))
  const bodyTypes = findModelBodyTypes(schemas)
  const modelsById = new Map<number, VinModel>()
  for (const vpicModel of selectModels(database).filter(({ modelId }) => usedModelIds.has(modelId))) {
    const { make, model } = getDisplayNames(vpicModel.make, vpicModel.model)
    const bodyType = bodyTypes.get(vpicModel.modelId)
    modelsById.set(vpicModel.modelId, bodyType ? [make, model, bodyType] : [make, model])
  }
  return modelsById
}

/** Replaces each model id with its index in `modelIds`, and drops the rules of a model that has no make. */
const indexModelRules = (rules: SchemaRule[], modelIds: number[]): SchemaRule[] =>
  rules
    .map((rule) => (rule.field === RULE_FIELDS.model ? { ...rule, value: modelIds.indexOf(rule.value) } : rule))
    .filter(({ value }) => value >= 0)

const findSoleMake = (rules: SchemaRule[], models: VinModel[]): string | undefined => {
  const makes = [...new Set(listModelValues(rules).map((modelIndex) => models[modelIndex][0]))]
  return makes.length === 1 ? makes[0] : undefined
}

export const buildVinTables = (database: Database): VinTables => {
  const usages = selectSchemaUsages(database)
  const usedSchemaIds = usages.map(({ schemaId }) => schemaId)
  const rulesBySchemaId = groupRulesBySchema(selectPatterns(database, usedSchemaIds))
  const schemaIds = [...rulesBySchemaId.keys()]
  const modelsById = buildModels(database, [...rulesBySchemaId.values()])
  const modelIds = [...modelsById.keys()]
  const models = [...modelsById.values()]
  const schemas = [...rulesBySchemaId.values()].map((rules) => indexModelRules(rules, modelIds))

  const manufacturers: Record<string, VinManufacturer> = {}
  for (const { wmi, schemaId, yearFrom, yearTo } of usages.filter((usage) => rulesBySchemaId.has(usage.schemaId))) {
    manufacturers[wmi] ??= { schemas: [] }
    manufacturers[wmi].schemas.push([yearFrom, yearTo ?? OPEN_YEAR_TO, schemaIds.indexOf(schemaId)])
  }
  for (const manufacturer of Object.values(manufacturers)) {
    const rules = manufacturer.schemas.flatMap(([, , schemaIndex]) => schemas[schemaIndex])
    manufacturer.make = findSoleMake(rules, models)
  }

  return { sourceDate: selectSourceDate(database), manufacturers, schemas: schemas.map(serializeRules), models }
}
