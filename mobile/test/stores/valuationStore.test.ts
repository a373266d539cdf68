import { getValuationKey } from '@/domain/valuation/valuation'
import { refreshGarageValues } from '@/stores/workflows/refreshGarageValues'
import { createFakes } from '../fakes'
import { FORESTER, PRIUS, serveValuation } from '../support/samples'
import { flushPromises, startRuntime } from '../support/startRuntime'

const ROUTE = 'POST /valuation/batch'

const listValues = ({ garage, valuation }) =>
  garage.getState().vehicles.map((vehicle) => valuation.getState().valuations[getValuationKey(vehicle)]?.medianGel)

const startOffline = (options) => {
  const fakes = createFakes()
  fakes.connectivity.setOnline(false)
  return startRuntime({ fakes, ...options })
}

describe('valuation store', () => {
  it('values a vehicle when it is added', async () => {
    const { stores } = await startRuntime({ vehicles: [PRIUS] })

    expect(listValues(stores)).toEqual([17_500])
  })

  it('values a vehicle when the connection returns', async () => {
    const { stores, fakes } = await startOffline({ vehicles: [PRIUS] })

    fakes.connectivity.setOnline(true)
    await flushPromises()

    expect(listValues(stores)).toEqual([17_500])
  })

  it.each([{ make: 'Lexus' }, { model: 'Aqua' }, { year: 2016 }, { engineCc: 1500 }])(
    'drops the value after the edit %j',
    async (changes) => {
      const { stores, fakes, vehicleIds } = await startRuntime({ vehicles: [PRIUS] })
      fakes.connectivity.setOnline(false)

      await stores.garage.getState().updateVehicle(vehicleIds[0], { ...PRIUS, ...changes })

      expect(listValues(stores)).toEqual([undefined])
    },
  )

  it('keeps the value after an edit of the mileage', async () => {
    const { stores, fakes, vehicleIds } = await startRuntime({ vehicles: [PRIUS] })
    fakes.connectivity.setOnline(false)

    await stores.garage.getState().updateVehicle(vehicleIds[0], { ...PRIUS, mileage: 170_000 })

    expect(listValues(stores)).toEqual([17_500])
  })

  it('keeps the value when the response is malformed', async () => {
    const { stores, fakes } = await startRuntime({ vehicles: [PRIUS] })
    serveValuation(fakes.server, { medianGel: 'unknown' })

    await refreshGarageValues(stores, 0)

    expect(listValues(stores)).toEqual([17_500])
  })

  it('does not value a read-only vehicle', async () => {
    const { stores } = await startRuntime({ vehicles: [PRIUS, FORESTER] })

    expect(listValues(stores)).toEqual([17_500, undefined])
  })

  it('refreshes 200 vehicles in two requests', async () => {
    const { stores, fakes } = await startRuntime()
    const vehicles = Array.from({ length: 200 }, (_, index) => ({ ...FORESTER, id: String(index) }))

    await stores.valuation.getState().refreshValuations(vehicles)

    expect(fakes.server.listRequests(ROUTE)).toHaveLength(2)
  })

  it('sends neither VIN nor mileage', async () => {
    const { fakes } = await startRuntime({ vehicles: [PRIUS] })

    expect(fakes.server.listRequests(ROUTE)[0].body.vehicles).toEqual([
      { make: 'Toyota', model: 'Prius', year: 2014, cc: 1800, fuel: 'hybrid' },
    ])
  })
})
