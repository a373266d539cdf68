import { useStore } from 'zustand'
import { useStores } from '@/context/RuntimeContext'
import { useLocale } from '@/hooks/useLocale'

/** Returns the text that lists what is deleted with a vehicle. */
export const useDeletionMessage = (vehicleId: string): string => {
  const { t } = useLocale()
  const { deadlines, documents, scans, qrCards } = useStores()
  const countRecords = (records: { vehicleId: string | null }[]): number =>
    records.filter((record) => record.vehicleId === vehicleId).length

  const items = [
    { key: 'garage.deletedDeadlines', count: useStore(deadlines, (state) => countRecords(state.deadlines)) },
    { key: 'garage.deletedDocuments', count: useStore(documents, (state) => countRecords(state.documents)) },
    { key: 'garage.deletedScans', count: useStore(scans, (state) => countRecords(state.scans)) },
    { key: 'garage.deletedQrCard', count: useStore(qrCards, (state) => countRecords(state.cards)) },
  ] as const
  const lines = items.filter(({ count }) => count > 0).map(({ key, count }) => t(key, { count }))
  if (lines.length === 0) {
    return t('garage.deleteWithoutRecordsMessage')
  }
  const list = [t('garage.deletedValueHistory'), ...lines].map((line) => `•  ${line}`).join('\n')
  return t('garage.deleteMessage', { list })
}
