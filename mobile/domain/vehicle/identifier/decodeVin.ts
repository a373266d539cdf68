import type { DecodedVehicle } from '../decodedVehicle'
import { decodeTypeCode } from '../typeCodes'
import { findWmiMake } from './findWmiMake'
import { listModelYearCandidates, matchUsSchemas } from './matchUsSchemas'
import type { VinIdentifier } from './parseIdentifier'
import { readSchemaMatch } from './readSchemaMatch'
import type { VinTables } from './vinTables'

interface UsDecoding {
  vehicle: DecodedVehicle
  /** False when a type-code table, if it names a model, is the better source. */
  isConclusive: boolean
}

const NON_US_LAYOUTS = [
  // Filler characters.
  /^(...ZZZ|WF0.XX)/,
  // A Mercedes-Benz type number.
  /^(WD[BCDF]|W1[KNV]|WME)\d{6}/,
  // A WMI outside North America, with a letter in place of the check digit.
  /^[^1-57].{7}[^\dX]/,
]
const NORTH_AMERICAN_WMI = /^([1-5]|7[F-Z])/
const MIN_EXPLAINED_POSITION_COUNT = 3

const decodeUsVin = (
  { vin, hasValidCheckDigit }: VinIdentifier,
  tables: VinTables,
  currentYear: number,
): UsDecoding | null => {
  const match = NON_US_LAYOUTS.some((layout) => layout.test(vin)) ? null : matchUsSchemas(vin, tables, currentYear)
  if (!match) {
    return null
  }
  const vehicle = readSchemaMatch(match, tables)
  if (NORTH_AMERICAN_WMI.test(vin)) {
    return { vehicle, isConclusive: true }
  }

  // Other manufacturers use one WMI for several layouts, which a pattern of one or two characters matches by accident.
  const isLongMatch = match.explainedPositionCount >= MIN_EXPLAINED_POSITION_COUNT
  const [likelyYear] = listModelYearCandidates(vin, currentYear)
  const hasYearAndBody = vehicle.year === likelyYear && vehicle.bodyType !== undefined
  if (isLongMatch || (hasYearAndBody && vehicle.engineCc !== undefined)) {
    return { vehicle, isConclusive: hasValidCheckDigit }
  }
  return hasYearAndBody && hasValidCheckDigit ? { vehicle, isConclusive: false } : null
}

/** Position 10 is certain to be the year only in a well-formed North American VIN. */
const decodeWmi = (
  { vin, hasValidCheckDigit }: VinIdentifier,
  tables: VinTables,
  currentYear: number,
): DecodedVehicle => {
  const make = findWmiMake(vin, tables)
  const hasYear = make !== undefined && hasValidCheckDigit && NORTH_AMERICAN_WMI.test(vin)
  return hasYear ? { make, year: listModelYearCandidates(vin, currentYear)[0] } : { make }
}

/** Chooses between vPIC and the type-code tables. Fields of the two are never mixed, as only one layout applies. */
export const decodeVin = (identifier: VinIdentifier, tables: VinTables, currentYear: number): DecodedVehicle => {
  const usDecoding = decodeUsVin(identifier, tables, currentYear)
  if (usDecoding?.isConclusive && usDecoding.vehicle.model) {
    return usDecoding.vehicle
  }
  const typeCodeVehicle = decodeTypeCode(identifier.vin, currentYear)
  if (typeCodeVehicle?.model || typeCodeVehicle?.modelCandidates) {
    return typeCodeVehicle
  }
  return usDecoding?.vehicle ?? typeCodeVehicle ?? decodeWmi(identifier, tables, currentYear)
}
