import type { Runtime } from '@/runtime/createRuntime'
import { logError } from '@/utils/logError'

/**
 * Deletes a vehicle with everything that belongs to it. Foreign keys cascade, so the affected stores are read again,
 * which also cancels its reminders and deletes its photos.
 */
export const deleteVehicle = async ({ stores }: Runtime, vehicleId: string): Promise<void> => {
  await stores.garage.getState().deleteVehicleRows(vehicleId)
  // Not awaited: without a connection, a later sync deletes the card on the server.
  void stores.qrCards.getState().syncCards()
  // The vehicle is gone by now, so a store that cannot be read must not make the deletion look failed.
  await Promise.all([
    stores.deadlines.getState().loadDeadlines(),
    stores.scans.getState().loadScans(),
    stores.documents.getState().loadDocuments(),
    stores.notices.getState().loadNotices(),
    stores.customs.getState().loadEstimates(),
  ]).catch((error) => logError('Reloading the stores of a deleted vehicle', error))
}
