import { findVehicleIdByVin, listCodes, type Scan, type ScanReading } from '@/domain/obd/scan'
import { clearCodes } from '@/domain/obd/session/clearCodes'
import { readScan } from '@/domain/obd/session/readScan'
import { compareVins } from '@/domain/obd/verdict/prePurchase'
import { getVerdict } from '@/domain/obd/verdict/verdict'
import type { Vehicle } from '@/domain/vehicle/vehicle'
import type { Runtime } from '@/runtime/createRuntime'
import type { ScanSource } from '../obdConnectionStore'

type ScanContext = Omit<Scan, keyof ScanReading | 'id' | 'scannedAt' | 'verdict'>

const createScan = ({ dependencies }: Runtime, context: ScanContext, reading: ScanReading): Scan => {
  const troubleCodes = listCodes(reading).map((code) => dependencies.loadTroubleCodeCatalog().describeCode(code))
  return {
    ...context,
    ...reading,
    id: dependencies.createId(),
    scannedAt: dependencies.clock.getNow().toISOString(),
    verdict: getVerdict(reading, troubleCodes),
  }
}

/** Adds `scan` to the history and to the connection. Resolves to false if the user has left in the meantime. */
const publishScan = async ({ stores: { scans, obdConnection } }: Runtime, scan: Scan): Promise<boolean> => {
  await scans.getState().addScan(scan)
  const { session, failure, setScanId } = obdConnection.getState()
  const isCancelled = session === null && failure === null
  if (!isCancelled) {
    setScanId(scan.id)
  }
  return !isCancelled
}

const findScannedVehicleId = (
  vehicles: Vehicle[],
  vinRead: string | null,
  expectedVehicleId: string | null,
): string | null =>
  findVehicleIdByVin(vehicles, vinRead) ??
  vehicles.find(({ id, vin }) => id === expectedVehicleId && compareVins(vinRead, vin) !== 'mismatch')?.id ??
  null

/**
 * Connects, reads the car and stores the scan. Resolves to its id, or to null after a failure or a cancellation.
 * `expectedVehicleId` is the vehicle that the user chose to scan; the VIN that is read overrules it.
 */
export const scanCar = async (
  runtime: Runtime,
  source: ScanSource,
  expectedVehicleId: string | null = null,
): Promise<string | null> => {
  const { garage, settings, obdConnection } = runtime.stores
  const reading = await obdConnection.getState().connectAndRead(source)
  if (!reading) {
    return null
  }
  const isSample = source === 'sample'
  const context = {
    isSample,
    isAfterClear: false,
    vehicleId: isSample ? null : findScannedVehicleId(garage.getState().vehicles, reading.vinRead, expectedVehicleId),
    listingMileage: null,
    listingUnit: settings.getState().mileageUnit,
    listingVin: null,
  }
  const scan = createScan(runtime, context, reading)
  return (await publishScan(runtime, scan)) ? scan.id : null
}

/**
 * Clears the codes of the connected car, whose latest scan is `scan`, and reads it again. Resolves to the new scan, or
 * to null when the car refuses. Rejects without clearing unless every code that it read has been stored.
 */
export const clearCarCodes = async (runtime: Runtime, scan: Scan): Promise<Scan | null> => {
  const { saveScan } = runtime.stores.scans.getState()
  const { session, scanId } = runtime.stores.obdConnection.getState()
  if (!session || scanId !== scan.id) {
    throw new Error(`Scan ${scan.id} does not belong to an open connection`)
  }

  await saveScan(scan)
  // The car can have set further codes since the scan, for example during a drive with Live Data.
  const currentReading = await readScan(session)
  if (listCodes(currentReading).some((code) => !listCodes(scan).includes(code))) {
    await saveScan(createScan(runtime, { ...scan, isAfterClear: false }, currentReading))
  }

  if (!(await clearCodes(session))) {
    return null
  }
  const nextScan = createScan(runtime, { ...scan, isAfterClear: true }, await readScan(session))
  await publishScan(runtime, nextScan)
  return nextScan
}
