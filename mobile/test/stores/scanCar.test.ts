import * as ScanRepository from '@/database/ScanRepository'
import { findScan } from '@/stores/scansStore'
import { deleteVehicle } from '@/stores/workflows/deleteVehicle'
import { clearCarCodes, scanCar } from '@/stores/workflows/scanCar'
import { FORESTER, PRIUS } from '../support/samples'
import { startRuntime } from '../support/startRuntime'

const ADAPTER = { transport: 'ble', deviceId: 'adapter', name: 'IOS-Vlink' }

const runScan = async (scenario, source = ADAPTER) => {
  const context = await startRuntime({ isSubscribed: true, vehicles: [FORESTER, PRIUS] })
  context.fakes.scannerControls.setState({ scenario })
  const scanId = await scanCar(context.runtime, source)
  return { ...context, scan: findScan(context.stores.scans.getState(), scanId) }
}

describe('scanCar', () => {
  it('attaches the scan to the vehicle with the same VIN', async () => {
    const { scan, vehicleIds } = await runScan('catalyst')

    expect(scan.vehicleId).toBe(vehicleIds[1])
  })

  it.each([
    ['another VIN', 'usedCar'],
    ['no VIN', 'japaneseMarket'],
  ])('attaches a car with %s to no vehicle', async (_title, scenario) => {
    expect((await runScan(scenario)).scan.vehicleId).toBeNull()
  })

  it.each([
    ['no VIN', 'japaneseMarket', true],
    ['another VIN', 'usedCar', false],
  ])('decides whether a car with %s is the expected vehicle', async (_title, scenario, isExpectedAttached) => {
    const { runtime, stores, fakes, vehicleIds } = await startRuntime({ isSubscribed: true, vehicles: [PRIUS] })
    fakes.scannerControls.setState({ scenario })

    await scanCar(runtime, ADAPTER, vehicleIds[0])

    expect(stores.scans.getState().scans[0].vehicleId === vehicleIds[0]).toBe(isExpectedAttached)
  })

  it.each([
    ['healthy', 'ok'],
    ['catalyst', 'caution'],
    ['lightWithoutCode', 'caution'],
    ['overheating', 'caution'],
    ['misfire', 'stop'],
    ['noPids', null],
    ['truncatedCodes', null],
  ])('gives the scenario %s the verdict %s', async (scenario, verdict) => {
    expect((await runScan(scenario)).scan.verdict).toBe(verdict)
  })

  it('keeps the scan over a restart', async () => {
    const { fakes, scan } = await runScan('usedCar')

    const { stores } = await startRuntime({ fakes })

    expect(stores.scans.getState().scans).toEqual([scan])
  })

  it('remembers an adapter that answered although the ignition was off', async () => {
    const { fakes } = await runScan('ignitionOff')

    const { stores } = await startRuntime({ fakes })

    expect(stores.obdConnection.getState().lastAdapter).toEqual(ADAPTER)
  })

  it('reports no failure after a cancellation', async () => {
    const { runtime, stores, fakes } = await startRuntime()
    fakes.scannerControls.setState({ link: 'silent' })
    const scanning = scanCar(runtime, ADAPTER)

    stores.obdConnection.getState().disconnectAdapter()
    await scanning

    expect(stores.obdConnection.getState()).toMatchObject({ step: null, failure: null })
  })
})

describe('the sample scan', () => {
  it('is decoded from adapter replies', async () => {
    const { scan } = await runScan('healthy', 'sample')

    expect(scan).toMatchObject({
      isSample: true,
      verdict: 'caution',
      codes: { stored: ['P0420', 'P0456'] },
      odometerKm: 148_372,
    })
  })

  it('is never stored, even by clearing its codes', async () => {
    const { runtime, stores, scan } = await runScan('healthy', 'sample')

    await clearCarCodes(runtime, scan)
    await stores.scans.getState().loadScans()

    expect(stores.scans.getState().scans).toEqual([])
  })
})

describe('clearCarCodes', () => {
  it('keeps the earlier scan and adds the new one to the chosen vehicle', async () => {
    const { runtime, stores, scan, vehicleIds } = await runScan('japaneseMarket')

    await clearCarCodes(runtime, { ...scan, vehicleId: vehicleIds[0] })

    expect(stores.scans.getState().scans).toMatchObject([
      { vehicleId: vehicleIds[0], isAfterClear: true, codes: { stored: [] } },
      { vehicleId: vehicleIds[0], isAfterClear: false, codes: { stored: ['P0420', 'P0456'] } },
    ])
  })

  it('first stores a code that appeared after the scan', async () => {
    const { runtime, stores, scan } = await runScan('catalyst')

    await clearCarCodes(runtime, { ...scan, codes: { ...scan.codes, pending: [] } })

    expect(stores.scans.getState().scans.map(({ codes }) => codes.pending)).toEqual([[], ['P0171'], []])
  })

  it('resolves to null when the car refuses', async () => {
    const { runtime, scan } = await runScan('refusesClear')

    expect(await clearCarCodes(runtime, scan)).toBeNull()
  })
})

describe('with a full disk', () => {
  let saveScan
  beforeEach(() => {
    saveScan = jest.spyOn(ScanRepository, 'saveScan').mockRejectedValue(new Error('SQLITE_FULL'))
  })
  afterEach(() => saveScan.mockRestore())

  it('still gives the verdict', async () => {
    const { stores } = await runScan('catalyst')

    expect(stores.scans.getState().unsavedScan.verdict).toBe('caution')
  })

  it('does not clear the codes', async () => {
    const { runtime, fakes, scan } = await runScan('catalyst')

    await expect(clearCarCodes(runtime, scan)).rejects.toThrow('SQLITE_FULL')

    expect(fakes.obdCommands).not.toContain('04')
  })
})

it('deletes the scans of a deleted vehicle', async () => {
  const { runtime, stores, vehicleIds } = await runScan('catalyst')

  await deleteVehicle(runtime, vehicleIds[1])

  expect(stores.scans.getState().scans).toEqual([])
})
