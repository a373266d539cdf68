import type { VinTables } from '../../domain/vehicle/identifier/vinTables'

/** Metro evaluates the table on the first call and caches it, so it costs nothing at startup. */
export const loadVinTables = (): VinTables => require('../../assets/vin/vinTables.json')
