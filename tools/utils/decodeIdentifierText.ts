import { loadVinTables } from '../../mobile/adapters/vinTables/loadVinTables'
import type { DecodedVehicle } from '../../mobile/domain/vehicle/decodedVehicle'
import { decodeIdentifier } from '../../mobile/domain/vehicle/identifier/decodeIdentifier'
import { parseIdentifier } from '../../mobile/domain/vehicle/identifier/parseIdentifier'

/** Parses and decodes `text` as the app does. The result is empty when `text` is no identifier. */
export const decodeIdentifierText = (text: string): DecodedVehicle => {
  const identifier = parseIdentifier(text)
  return identifier.kind === 'invalid' ? {} : decodeIdentifier(identifier, loadVinTables(), new Date().getFullYear())
}
