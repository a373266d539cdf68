import { useStore } from 'zustand'
import { useStores } from '@/context/RuntimeContext'
import type { QrCard } from '@/domain/qrCard/qrCard'

export const useQrCards = (): QrCard[] => useStore(useStores().qrCards, (state) => state.cards)

export const useQrCard = (vehicleId: string | undefined): QrCard | undefined =>
  useQrCards().find((card) => card.vehicleId === vehicleId)
