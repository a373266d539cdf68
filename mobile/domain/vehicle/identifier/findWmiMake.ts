import { loadWmisByMake } from '../loadTables'
import { findManufacturer } from './matchUsSchemas'
import type { VinTables } from './vinTables'

/** WMIs of several makes, of which vPIC lists only the one sold in the US. */
const SHARED_WMIS = ['6G1', 'L6T', 'LSG', 'LVP']

/** Reads the make from the world manufacturer identifier (WMI), which is positions 1 to 3. */
export const findWmiMake = (vin: string, tables: VinTables): string | undefined => {
  const wmi = vin.slice(0, 3)
  if (SHARED_WMIS.includes(wmi)) {
    return undefined
  }
  const wmisByMake = loadWmisByMake()
  return Object.keys(wmisByMake).find((make) => wmisByMake[make].includes(wmi)) ?? findManufacturer(vin, tables)?.make
}
