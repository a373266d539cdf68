import type { DecodedVehicle } from '../decodedVehicle'
import { decodeTypeCode } from '../typeCodes'
import { listModelYearCandidates, matchUsSchemas } from './matchUsSchemas'
import type { VinIdentifier } from './parseIdentifier'
import { readSchemaMatch } from './readSchemaMatch'
import type { VinTables } from './vinTables'
import { findWmiMake } from './wmiMakes'

/** Filler characters, a Mercedes-Benz type number, or a letter in the position of the check digit. */
const NON_US_LAYOUT = /^(...ZZZ|WF0.XX|(WD[BCDF]|W1[KNV]|WME)\d{6}|.{8}[^\dX])/
const NORTH_AMERICAN_WMI = /^([1-5]|7[F-Z])/
const MIN_EXPLAINED_POSITION_COUNT = 3

/**
 * Manufacturers outside North America use one WMI for several layouts, and a vPIC pattern of one or two characters
 * also matches the others by accident. So their VINs need a longer match, or one that includes the engine and body.
 */
const decodeUsVin = (vin: string, tables: VinTables, currentYear: number): DecodedVehicle | null => {
  const match = matchUsSchemas(vin, tables, currentYear)
  if (!match) {
    return null
  }
  const vehicle = readSchemaMatch(match, tables)
  const [likelyYear] = listModelYearCandidates(vin, currentYear)
  const isLongMatch = match.explainedPositionCount >= MIN_EXPLAINED_POSITION_COUNT
  const isCompleteMatch =
    vehicle.year === likelyYear && vehicle.engineCc !== undefined && vehicle.bodyType !== undefined
  return NORTH_AMERICAN_WMI.test(vin) || isLongMatch || isCompleteMatch ? vehicle : null
}

/** Chooses between vPIC and the type-code tables. Fields of the two are never mixed, as only one layout applies. */
export const decodeVin = (
  { vin, hasValidCheckDigit }: VinIdentifier,
  tables: VinTables,
  currentYear: number,
): DecodedVehicle => {
  const isNorthAmerican = NORTH_AMERICAN_WMI.test(vin)
  const usVehicle = NON_US_LAYOUT.test(vin) ? null : decodeUsVin(vin, tables, currentYear)
  if (usVehicle?.model && (hasValidCheckDigit || isNorthAmerican)) {
    return usVehicle
  }

  const typeCodeVehicle = decodeTypeCode(vin, currentYear)
  if (typeCodeVehicle?.model) {
    return typeCodeVehicle
  }

  const make = findWmiMake(vin, tables)
  const year = make && isNorthAmerican && hasValidCheckDigit ? listModelYearCandidates(vin, currentYear)[0] : undefined
  return usVehicle ?? typeCodeVehicle ?? { make, year }
}
