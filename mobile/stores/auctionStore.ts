import { createStore, type StoreApi } from 'zustand'
import * as AuctionHistoryRepository from '@/database/AuctionHistoryRepository'
import type { AuctionHistory } from '@/domain/auction/auctionHistory'
import type { StoreDependencies } from '@/runtime/dependencies'
import * as AuctionService from '@/services/AuctionService'
import { runInBackground } from '@/utils/logError'
import { toFailureStatus, type RequestStatus } from './requestStatus'

export interface AuctionState {
  /** Every cached result, most recently fetched first. */
  histories: AuctionHistory[]
  statusesByVin: Partial<Record<string, RequestStatus>>
  loadHistories(): Promise<void>
  /** Never rejects: a failure is recorded in `statusesByVin`, and a cached result stays. */
  fetchHistory(vin: string): Promise<void>
  deleteHistory(vin: string): Promise<void>
}

export type AuctionStore = StoreApi<AuctionState>

export const createAuctionStore = ({ apiClient, clock, database }: StoreDependencies): AuctionStore =>
  createStore((set, get) => ({
    histories: [],
    statusesByVin: {},

    loadHistories: async () => set({ histories: await AuctionHistoryRepository.listHistories(database) }),

    fetchHistory: async (vin) => {
      const setStatus = (status: RequestStatus): void =>
        set({ statusesByVin: { ...get().statusesByVin, [vin]: status } })
      setStatus('loading')
      try {
        const records = await AuctionService.getAuctionRecords(apiClient, vin)
        const history = { vin, records, fetchedAt: clock.getNow().toISOString() }
        runInBackground('Caching an auction history', AuctionHistoryRepository.saveHistory(database, history))
        set({ histories: [history, ...get().histories.filter((other) => other.vin !== vin)] })
        setStatus('ready')
      } catch (error) {
        setStatus(toFailureStatus('Fetching an auction history', error))
      }
    },

    deleteHistory: async (vin) => {
      await AuctionHistoryRepository.deleteHistory(database, vin)
      await get().loadHistories()
    },
  }))
