import type { Runtime } from '@/runtime/createRuntime'

/** Deletes a vehicle with everything that belongs to it. Foreign keys cascade, so every store is read again. */
export const deleteVehicle = async ({ stores, reloadStores }: Runtime, vehicleId: string): Promise<void> => {
  await stores.garage.getState().deleteVehicleRows(vehicleId)
  await reloadStores()
}
