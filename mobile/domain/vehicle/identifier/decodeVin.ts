import type { DecodedVehicle } from '../decodedVehicle'
import { decodeTypeCode } from '../typeCodes'
import { findManufacturer, matchUsSchemas } from './matchUsSchemas'
import type { VinIdentifier } from './parseIdentifier'
import { readSchemaMatch } from './readSchemaMatch'
import type { VinTables } from './vinTables'
import { findWmiMake } from './wmiMakes'

export const decodeVin = (
  { vin, hasValidCheckDigit }: VinIdentifier,
  tables: VinTables,
  currentYear: number,
): DecodedVehicle => {
  const [usMatch] = matchUsSchemas(vin, tables, currentYear)
  if (usMatch && (hasValidCheckDigit || /^[1-57]/.test(vin)) && !vin.includes('ZZZ')) {
    return readSchemaMatch(usMatch, tables)
  }
  return decodeTypeCode(vin, currentYear) ?? { make: findWmiMake(vin) ?? findManufacturer(vin, tables)?.make }
}
