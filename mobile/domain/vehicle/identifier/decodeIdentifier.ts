import type { DecodedVehicle } from '../decodedVehicle'
import { decodeFrameNumber } from '../frameNumbers'
import { decodeVin } from './decodeVin'
import type { Identifier } from './parseIdentifier'
import type { VinTables } from './vinTables'

/** The result has no key for an undetermined field. */
export const decodeIdentifier = (identifier: Identifier, tables: VinTables, currentYear: number): DecodedVehicle => {
  const vehicle =
    identifier.kind === 'vin' ? decodeVin(identifier, tables, currentYear) : decodeFrameNumber(identifier.frameNo)
  return Object.fromEntries(Object.entries(vehicle).filter(([, value]) => value !== undefined))
}
