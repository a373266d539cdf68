import { createStore, type StoreApi } from 'zustand'
import * as QrCardRepository from '@/database/QrCardRepository'
import { listChangedCards, type QrCard, type QrCardDetails } from '@/domain/qrCard/qrCard'
import type { StoreDependencies } from '@/runtime/dependencies'
import * as QrCardService from '@/services/QrCardService'
import { createSerialQueue } from '@/utils/createSerialQueue'
import { toFailureStatus, type RequestStatus } from './requestStatus'

export interface QrCardState {
  /** Includes the card of a deleted vehicle until the server has deleted it. */
  cards: QrCard[]
  /** The result of the last `syncCards`. */
  syncStatus: RequestStatus
  loadCards(): Promise<void>
  /** Deletes the cards of deleted vehicles on the server, and takes its state of the others. Never rejects. */
  syncCards(): Promise<void>
  /** Also replaces an unlinked card. */
  createCard(vehicleId: string): Promise<void>
  setCardActive(vehicleId: string, isActive: boolean): Promise<void>
  replaceCard(vehicleId: string): Promise<void>
}

export type QrCardStore = StoreApi<QrCardState>

export const createQrCardStore = ({ apiClient, database, clock }: StoreDependencies): QrCardStore =>
  createStore((set, get) => {
    // One operation at a time, so that a slow sync cannot overwrite the result of a later change.
    const enqueueTask = createSerialQueue()

    const saveCards = async (cards: QrCardDetails[]): Promise<void> => {
      for (const card of cards) {
        await QrCardRepository.saveCard(database, card, clock.getNow())
      }
      await get().loadCards()
    }

    const reconcileCards = async (): Promise<void> => {
      if (get().cards.length === 0) {
        return
      }
      const serverCards = await QrCardService.listCards(apiClient)
      await saveCards(listChangedCards(get().cards, serverCards))
      for (const { vehicleId, status } of await QrCardRepository.listOrphanedCards(database)) {
        if (status !== 'unlinked') {
          await QrCardService.deleteCard(apiClient, vehicleId)
        }
        await QrCardRepository.deleteCard(database, vehicleId)
        await get().loadCards()
      }
    }

    const changeCard = async (sendChange: () => Promise<QrCardDetails>): Promise<void> => {
      try {
        await enqueueTask(async () => saveCards([await sendChange()]))
      } catch (error) {
        // The card may be unlinked, or the server may have applied a change whose response was lost.
        void get().syncCards()
        throw error
      }
    }

    return {
      cards: [],
      syncStatus: 'idle',

      loadCards: async () => set({ cards: await QrCardRepository.listCards(database) }),

      syncCards: async () => {
        try {
          await enqueueTask(reconcileCards)
          set({ syncStatus: 'ready' })
        } catch (error) {
          set({ syncStatus: toFailureStatus('Syncing QR cards', error) })
        }
      },

      createCard: (vehicleId) => changeCard(() => QrCardService.createCard(apiClient, vehicleId)),

      setCardActive: (vehicleId, isActive) =>
        changeCard(() => QrCardService.setCardActive(apiClient, vehicleId, isActive)),

      replaceCard: (vehicleId) => changeCard(() => QrCardService.replaceCard(apiClient, vehicleId)),
    }
  })
