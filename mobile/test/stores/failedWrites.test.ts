import { INSPECTION } from '../support/deadlineSamples'
import { createReleasedFakes } from '../support/releasedData'
import { FORESTER, serveValuation } from '../support/samples'
import { flushPromises, startRuntime } from '../support/startRuntime'

jest.useFakeTimers()

const VIN = 'JTDKN3DU6E1800001'

/** Starts on a phone that can read its data and write nothing, as with a full disk. */
const startWithoutWrites = async () => {
  const { fakes, connection } = await createReleasedFakes()
  await connection.execAsync('PRAGMA query_only = ON')
  fakes.preferenceStorage.setItem = () => Promise.reject(new Error('Storage is readonly'))
  return startRuntime({ fakes })
}

describe('a phone that cannot write', () => {
  it.each([
    ['garage', 'addVehicle', [FORESTER]],
    ['garage', 'setPrimaryVehicle', ['fit']],
    ['garage', 'deleteVehicleRows', ['prius']],
    ['deadlines', 'saveDeadline', [{ ...INSPECTION, vehicleId: 'prius' }]],
    ['places', 'deletePlace', ['home']],
    ['parking', 'saveSpot', [null, 'Row C']],
    ['scans', 'deleteScan', ['scan']],
    ['documents', 'deleteDocument', ['document']],
    ['notices', 'markRead', [['reminder']]],
    ['customs', 'deleteEstimate', ['estimate']],
    ['wallet', 'saveAssumptions', [{ usdRate: 3 }]],
    ['settings', 'updateSettings', [{ language: 'ru' }]],
  ])('rejects %s.%s and keeps the state', async (storeName, actionName, parameters) => {
    const store = (await startWithoutWrites()).stores[storeName]
    const expectedState = store.getState()

    await expect(expectedState[actionName](...parameters)).rejects.toThrow('readonly')

    expect(store.getState()).toEqual(expectedState)
  })

  it('shows a fresh value', async () => {
    const { stores, fakes } = await startWithoutWrites()
    serveValuation(fakes.server, { medianGel: 9000 })

    fakes.connectivity.setOnline(true)
    await flushPromises()

    expect(Object.values(stores.valuation.getState().valuations)).toMatchObject([
      { medianGel: 9000 },
      { medianGel: 9000 },
    ])
  })

  it('shows a fresh auction history', async () => {
    const { stores, fakes } = await startWithoutWrites()
    fakes.server.setHandler(`GET /auction/${VIN}`, () => ({ body: [] }))
    fakes.connectivity.setOnline(true)

    await stores.auction.getState().fetchHistory(VIN)

    expect(stores.auction.getState().histories).toMatchObject([{ vin: VIN, records: [] }])
  })
})
