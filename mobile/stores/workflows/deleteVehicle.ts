import type { Runtime } from '@/runtime/createRuntime'

/**
 * Deletes a vehicle with everything that belongs to it. Foreign keys cascade, so the affected stores are read again,
 * which also cancels its reminders and deletes its photos.
 */
export const deleteVehicle = async ({ stores }: Runtime, vehicleId: string): Promise<void> => {
  await stores.garage.getState().deleteVehicleRows(vehicleId)
  // Not awaited: without a connection, a later sync deletes the card on the server.
  void stores.qrCards.getState().syncCards()
  await Promise.all([
    stores.valuation.getState().loadValuations(),
    stores.deadlines.getState().loadDeadlines(),
    stores.scans.getState().loadScans(),
    stores.documents.getState().loadDocuments(),
    stores.notices.getState().loadNotices(),
    stores.customs.getState().loadEstimates(),
  ])
}
