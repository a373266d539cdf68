import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import type { Option } from '@/components/Option'
import { useStores } from '@/context/RuntimeContext'
import {
  DOCUMENT_TYPES,
  listVehicleDocuments,
  type DocumentType,
  type VehicleDocument,
} from '@/domain/documents/document'
import { useLocale } from '@/hooks/useLocale'

export const useDocuments = (vehicleId: string): VehicleDocument[] =>
  useStore(
    useStores().documents,
    useShallow((state) => listVehicleDocuments(state.documents, vehicleId)),
  )

/** Undefined if the photo is not on this phone. */
export const usePhotoUri = ({ photoPath }: VehicleDocument): string | undefined =>
  useStore(useStores().documents, (state) => state.photoUris.get(photoPath))

export const useDocumentTypeOptions = (): Option<DocumentType>[] => {
  const { t } = useLocale()
  return DOCUMENT_TYPES.map((value) => ({ value, label: t(`documents.${value}`) }))
}
