/** `unlinked`: the server has no such card for this InstallId, as on a phone that was restored from a backup. */
export const QR_CARD_STATUSES = ['active', 'paused', 'unlinked'] as const
export type QrCardStatus = (typeof QR_CARD_STATUSES)[number]

export interface QrCardDetails {
  vehicleId: string
  /** The address that the QR code holds. */
  url: string
  status: QrCardStatus
}

export interface QrCard extends QrCardDetails {
  /** ISO 8601 instant of the last change to `url` or `status`. */
  updatedAt: string
}

/** Returns the new state of each of `storedCards` that differs from `serverCards`. */
export const listChangedCards = (storedCards: QrCardDetails[], serverCards: QrCardDetails[]): QrCardDetails[] => {
  const serverCardsByVehicleId = new Map(serverCards.map((card) => [card.vehicleId, card]))
  return storedCards.flatMap(({ vehicleId, url, status }) => {
    const card = serverCardsByVehicleId.get(vehicleId) ?? { vehicleId, url, status: 'unlinked' }
    return card.url === url && card.status === status ? [] : card
  })
}
