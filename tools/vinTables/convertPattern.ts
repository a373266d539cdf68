import {
  RULE_FIELDS,
  type RuleField,
  type SchemaRule,
  splitPattern,
} from '../../mobile/domain/vehicle/identifier/schemaRules'
import { BODY_TYPES, type BodyType, type Fuel, FUELS } from '../../mobile/domain/vehicle/vehicle'
import { parseEngineDescription } from './parseEngineDescription'
import { ELEMENTS, type VpicPattern } from './vpicQueries'

export const VIN_CHARACTERS = [...'0123456789ABCDEFGHJKLMNPRSTUVWXYZ']
const CHECK_DIGIT_OFFSET = 5
/** Smaller values in the source are cubic inches or placeholders. */
const MIN_ENGINE_CC = 600

/** Ids of vPIC's `FuelType` table. Ethanol and methanol blends count as petrol, and a fuel cell as electric. */
const FUEL_TYPE_IDS: Partial<Record<Fuel, number[]>> = {
  petrol: [4, 10, 13, 15],
  diesel: [1],
  electric: [2, 18],
  lpg: [9],
  cng: [6, 17],
}

/** Ids of vPIC's `BodyStyle` table. Coupes and convertibles count as sedans, and estates as hatchbacks. */
const BODY_STYLE_IDS: Record<BodyType, number[]> = {
  sedan: [1, 3, 10, 13],
  hatchback: [5, 15],
  suv: [7, 8],
  van: [2, 9, 95],
  pickup: [60, 119],
}

const expandCharacterSet = (token: string): string =>
  token.startsWith('[')
    ? `[${VIN_CHARACTERS.filter((character) => new RegExp(token).test(character)).join('')}]`
    : token

/** Converts vPIC `keys`, in which `|` stands for the check digit and a set can hold ranges, to a rule pattern. */
export const convertKeys = (keys: string): string =>
  splitPattern(keys).toSpliced(CHECK_DIGIT_OFFSET, 1).map(expandCharacterSet).join('').replace(/\*+$/, '')

type FieldValue = Omit<SchemaRule, 'pattern'>

const convertDisplacement = (engineCc: number): FieldValue[] =>
  engineCc >= MIN_ENGINE_CC ? [{ field: RULE_FIELDS.engineCc, value: Math.round(engineCc) }] : []

const convertFuel = (field: RuleField, fuel: Fuel | undefined): FieldValue[] =>
  fuel ? [{ field, value: FUELS.indexOf(fuel) }] : []

const findFuel = (fuelTypeId: number): Fuel | undefined =>
  FUELS.find((fuel) => FUEL_TYPE_IDS[fuel]?.includes(fuelTypeId))

const convertBodyStyle = (bodyStyleId: number): FieldValue[] => {
  const bodyTypeIndex = BODY_TYPES.findIndex((bodyType) => BODY_STYLE_IDS[bodyType].includes(bodyStyleId))
  return bodyTypeIndex >= 0 ? [{ field: RULE_FIELDS.bodyType, value: bodyTypeIndex }] : []
}

const convertEngineDescription = (description: string): FieldValue[] => {
  const { engineCc, isHybrid } = parseEngineDescription(description)
  return [
    ...convertDisplacement(engineCc ?? 0),
    ...convertFuel(RULE_FIELDS.secondaryFuel, isHybrid ? 'hybrid' : undefined),
  ]
}

const convertAttribute = ({ elementId, attribute }: VpicPattern): FieldValue[] => {
  const value = Number(attribute)
  switch (elementId) {
    case ELEMENTS.model:
      return [{ field: RULE_FIELDS.model, value }]
    case ELEMENTS.displacementCc:
      return convertDisplacement(value)
    case ELEMENTS.displacementLitres:
      return convertDisplacement(value * 1000)
    case ELEMENTS.primaryFuel:
      return convertFuel(RULE_FIELDS.primaryFuel, findFuel(value))
    case ELEMENTS.secondaryFuel:
      return convertFuel(RULE_FIELDS.secondaryFuel, findFuel(value))
    case ELEMENTS.bodyClass:
      return convertBodyStyle(value)
    case ELEMENTS.engineModel:
    case ELEMENTS.otherEngineInfo:
      return convertEngineDescription(attribute)
    default:
      return []
  }
}

/** Returns no rule for a value that the app does not use. The value of a model rule is still vPIC's model id. */
export const convertPattern = (vpicPattern: VpicPattern): SchemaRule[] =>
  convertAttribute(vpicPattern).map((fieldValue) => ({ pattern: convertKeys(vpicPattern.keys), ...fieldValue }))
