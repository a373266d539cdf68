/** The topics of each page. A topic's texts are `legal.<topic>Title` and `legal.<topic>Text`. */
export const LEGAL_PAGES = {
  privacy: [
    { topic: 'account', icon: 'account-off-outline' },
    { topic: 'onDevice', icon: 'cellphone-lock' },
    { topic: 'sent', icon: 'cloud-upload-outline' },
    { topic: 'payments', icon: 'credit-card-outline' },
  ],
  terms: [
    { topic: 'renewal', icon: 'autorenew' },
    { topic: 'expiry', icon: 'archive-outline' },
    { topic: 'estimates', icon: 'scale-balance' },
    { topic: 'safety', icon: 'road-variant' },
  ],
  credits: [
    { topic: 'vehicleData', icon: 'car-info' },
    { topic: 'mapData', icon: 'map-outline' },
    { topic: 'troubleCodeData', icon: 'engine-outline' },
    { topic: 'priceData', icon: 'chart-line' },
    { topic: 'design', icon: 'format-font' },
  ],
} as const

export type LegalPage = keyof typeof LEGAL_PAGES
