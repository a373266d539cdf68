import { RULE_FIELDS, type SchemaRule, splitPattern } from '../../mobile/domain/vehicle/identifier/schemaRules'
import { BODY_TYPES, type BodyType, type Fuel, FUELS } from '../../mobile/domain/vehicle/vehicle'
import { ELEMENTS, type VpicPattern } from './vpicQueries'

const VIN_CHARACTERS = [...'0123456789ABCDEFGHJKLMNPRSTUVWXYZ']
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

/** Many hybrids have no second fuel in the source, only an engine description. FXE and FXS are Toyota's codes. */
const HYBRID_ENGINE = /hybrid|\b[PF]?HEV\b|-FX[ES]\b/i
const MILD_OR_OPTIONAL_HYBRID = /mild|48 ?V|\b(non|not|no|except|if|or)\b/i

const expandCharacterSet = (token: string): string =>
  token.startsWith('[')
    ? `[${VIN_CHARACTERS.filter((character) => new RegExp(token).test(character)).join('')}]`
    : token

/** Converts vPIC `keys`, in which `|` stands for the check digit and a set can hold ranges, to a rule pattern. */
export const convertKeys = (keys: string): string =>
  splitPattern(keys).toSpliced(CHECK_DIGIT_OFFSET, 1).map(expandCharacterSet).join('').replace(/\*+$/, '')

const convertValue = ({ elementId, attribute }: VpicPattern): Omit<SchemaRule, 'pattern'> | null => {
  const value = Number(attribute)
  switch (elementId) {
    case ELEMENTS.model:
      return { field: RULE_FIELDS.model, value }
    case ELEMENTS.displacementCc:
    case ELEMENTS.displacementLitres: {
      const engineCc = Math.round(elementId === ELEMENTS.displacementCc ? value : value * 1000)
      return engineCc >= MIN_ENGINE_CC ? { field: RULE_FIELDS.engineCc, value: engineCc } : null
    }
    case ELEMENTS.primaryFuel:
    case ELEMENTS.secondaryFuel: {
      const field = elementId === ELEMENTS.primaryFuel ? RULE_FIELDS.primaryFuel : RULE_FIELDS.secondaryFuel
      const fuelIndex = FUELS.findIndex((fuel) => FUEL_TYPE_IDS[fuel]?.includes(value))
      return fuelIndex >= 0 ? { field, value: fuelIndex } : null
    }
    case ELEMENTS.bodyClass: {
      const bodyTypeIndex = BODY_TYPES.findIndex((bodyType) => BODY_STYLE_IDS[bodyType].includes(value))
      return bodyTypeIndex >= 0 ? { field: RULE_FIELDS.bodyType, value: bodyTypeIndex } : null
    }
    case ELEMENTS.engineModel:
    case ELEMENTS.otherEngineInfo: {
      const isHybrid = HYBRID_ENGINE.test(attribute) && !MILD_OR_OPTIONAL_HYBRID.test(attribute)
      return isHybrid ? { field: RULE_FIELDS.secondaryFuel, value: FUELS.indexOf('hybrid') } : null
    }
    default:
      return null
  }
}

/** Returns null for a value that the app does not use. The value of a model rule is still vPIC's model id. */
export const convertPattern = (vpicPattern: VpicPattern): SchemaRule | null => {
  const fieldValue = convertValue(vpicPattern)
  return fieldValue && { pattern: convertKeys(vpicPattern.keys), ...fieldValue }
}
