import { listFrameNumberModels } from '../frameNumbers'
import type { VinTables } from '../identifier/vinTables'
import { loadAdditionalModels } from '../loadTables'
import { listTypeCodeModels } from '../typeCodes'
import { BODY_TYPES, type BodyType } from '../vehicle'
import { COMMON_MAKES, OTHER_VPIC_MAKES } from './makes'

export interface CatalogModel {
  model: string
  /** The usual body, as a default for a form. */
  bodyType?: BodyType
}

interface CatalogEntry extends CatalogModel {
  make: string
}

/** vPIC names that are not one model: body variants, fleet versions and groups such as "325/325e". */
const NON_MODEL_NAME =
  /[/']|chassis|cutaway|incomplete|hearse|limo|coach|armou?red|vehicle|conventional|truck|control| ton$|mkii/i

const listVpicModels = (tables: VinTables): CatalogEntry[] => {
  const makes = new Set([...COMMON_MAKES, ...OTHER_VPIC_MAKES])
  return tables.models
    .map(([make, model, bodyType]) => ({ make, model, bodyType }))
    .filter(({ make, model, bodyType }) => makes.has(make) && bodyType && model !== make && !NON_MODEL_NAME.test(model))
}

const listAdditionalModels = (): CatalogEntry[] =>
  Object.entries(loadAdditionalModels()).flatMap(([make, modelLists]) =>
    BODY_TYPES.flatMap(
      (bodyType) => modelLists[bodyType]?.split(', ').map((model) => ({ make, model, bodyType })) ?? [],
    ),
  )

/** Of two entries for one model, the earlier gives the spelling and the body type. */
const listEntries = (tables: VinTables): CatalogEntry[] => [
  ...listTypeCodeModels(),
  ...listAdditionalModels(),
  ...listVpicModels(tables),
  ...listFrameNumberModels(),
]

/** Equal for spellings of one name, such as "GLC-Class" and "GLC". Numbers are padded so that keys sort by value. */
const getNameKey = (name: string): string =>
  name
    .normalize('NFD')
    .toLowerCase()
    .replace(/-class$|[^a-z\d]/g, '')
    .replace(/\d+/g, (digits) => digits.padStart(5, '0'))

const sortByKey = <Value>(valuesByKey: Map<string, Value>): Value[] =>
  [...valuesByKey].sort(([leftKey], [rightKey]) => (leftKey < rightKey ? -1 : 1)).map(([, value]) => value)

/** Lists the makes that are common in Georgia, then the others alphabetically. */
export const listMakes = (tables: VinTables): string[] => {
  const makes = [...new Set(listEntries(tables).map(({ make }) => make))]
  const sortedMakes = sortByKey(new Map(makes.map((make) => [getNameKey(make), make])))
  return [...new Set([...COMMON_MAKES, ...sortedMakes])]
}

/** Lists the models of `make` alphabetically. The list is empty for a make that the catalogue lacks. */
export const listModels = (tables: VinTables, make: string): CatalogModel[] => {
  const modelsByKey = new Map<string, CatalogModel>()
  for (const { model, bodyType } of listEntries(tables).filter((entry) => entry.make === make)) {
    const key = getNameKey(model)
    const earlier = modelsByKey.get(key)
    modelsByKey.set(key, { model: earlier?.model ?? model, bodyType: earlier?.bodyType ?? bodyType })
  }
  return sortByKey(modelsByKey)
}
