import { deleteVehicle } from '@/stores/workflows/deleteVehicle'
import { FORESTER, PRIUS } from '../support/samples'
import { startRuntime } from '../support/startRuntime'

const listPrimaryModels = ({ garage }) =>
  garage
    .getState()
    .vehicles.filter(({ isPrimary }) => isPrimary)
    .map(({ model }) => model)

describe('garage store', () => {
  it('reads a saved vehicle back after a restart', async () => {
    const { fakes } = await startRuntime({ vehicles: [PRIUS] })

    const { stores } = await startRuntime({ fakes })

    expect(stores.garage.getState().vehicles).toMatchObject([PRIUS])
  })

  it('makes only the first vehicle primary', async () => {
    const { stores } = await startRuntime({ vehicles: [PRIUS, FORESTER] })

    expect(listPrimaryModels(stores)).toEqual(['Prius'])
  })

  it('moves the primary mark to the chosen vehicle', async () => {
    const { stores, vehicleIds } = await startRuntime({ vehicles: [PRIUS, FORESTER] })

    await stores.garage.getState().setPrimaryVehicle(vehicleIds[1])

    expect(listPrimaryModels(stores)).toEqual(['Forester'])
  })

  it('promotes another vehicle when the primary one is deleted', async () => {
    const { runtime, stores, vehicleIds } = await startRuntime({ vehicles: [PRIUS, FORESTER] })

    await deleteVehicle(runtime, vehicleIds[0])

    expect(listPrimaryModels(stores)).toEqual(['Forester'])
  })
})
