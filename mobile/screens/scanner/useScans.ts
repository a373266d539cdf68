import { useStore } from 'zustand'
import { useDependencies, useStores } from '@/context/RuntimeContext'
import { listCodes, type Scan } from '@/domain/obd/scan'
import type { TroubleCode } from '@/domain/troubleCodes/troubleCode'
import { findScan } from '@/stores/scansStore'

/** The stored scans, newest first: those of one vehicle, or all of them. */
export const useScans = (vehicleId: string | null = null): Scan[] => {
  const scans = useStore(useStores().scans, (state) => state.scans)
  return vehicleId === null ? scans : scans.filter((scan) => scan.vehicleId === vehicleId)
}

export const useScan = (scanId: string): Scan | undefined =>
  useStore(useStores().scans, (state) => findScan(state, scanId))

export const useScanTroubleCodes = (scan: Scan): TroubleCode[] => {
  const { loadTroubleCodeCatalog } = useDependencies()
  return listCodes(scan).map((code) => loadTroubleCodeCatalog().describeCode(code))
}
