import type { Runtime } from '@/runtime/createRuntime'

/** Deletes a vehicle with everything that belongs to it. Foreign keys cascade, so the affected stores are read again. */
export const deleteVehicle = async ({ stores }: Runtime, vehicleId: string): Promise<void> => {
  await stores.garage.getState().deleteVehicleRows(vehicleId)
  await stores.valuation.getState().loadValuations()
}
