export const DOCUMENT_TYPES = [
  'registration',
  'licence',
  'insurance',
  'inspection',
  'gasCylinder',
  'receipt',
  'other',
] as const

export type DocumentType = (typeof DOCUMENT_TYPES)[number]

export interface VehicleDocument {
  id: string
  vehicleId: string
  type: DocumentType
  /** Relative to the photo directory, whose own location changes when iOS updates the app. */
  photoPath: string
  /** ISO 8601 instant. */
  createdAt: string
}

/** Lists one vehicle's documents in the order of `DOCUMENT_TYPES`, so the pages of one document stay together. */
export const listVehicleDocuments = (documents: VehicleDocument[], vehicleId: string): VehicleDocument[] => {
  const vehicleDocuments = documents.filter((document) => document.vehicleId === vehicleId)
  return DOCUMENT_TYPES.flatMap((type) => vehicleDocuments.filter((document) => document.type === type))
}
