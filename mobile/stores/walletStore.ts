import { createStore, type StoreApi } from 'zustand'
import { createStoredValue } from '@/database/storedValue'
import { FIRST_REGISTRABLE_YEAR } from '@/domain/customs/customsAdvice'
import { DEFAULT_ASSUMPTIONS, importAssumptionsSchema, type ImportAssumptions } from '@/domain/wallet/importAssumptions'
import { getHighestBidUsd } from '@/domain/wallet/landedCost'
import type { StoreDependencies } from '@/runtime/dependencies'
import type { AuctionModel, LocalModel } from '@/services/generated/types.gen'
import * as WalletService from '@/services/WalletService'
import { toFailureStatus, type RequestStatus } from './requestStatus'

export interface WalletQuery {
  source: 'local' | 'auction'
  budgetGel: number
}

export interface WalletState {
  assumptions: ImportAssumptions
  /** The latest query. An answer to any other is discarded. */
  query: WalletQuery | null
  status: RequestStatus
  localModels: LocalModel[]
  /** Candidates only; `listAffordableModels` keeps those that fit. */
  auctionModels: AuctionModel[]
  loadAssumptions(): Promise<void>
  saveAssumptions(assumptions: ImportAssumptions): Promise<void>
  searchModels(query: WalletQuery): Promise<void>
}

export type WalletStore = StoreApi<WalletState>

export const createWalletStore = ({ apiClient, preferenceStorage }: StoreDependencies): WalletStore => {
  const storedAssumptions = createStoredValue(preferenceStorage, 'importAssumptions', importAssumptionsSchema)

  return createStore((set, get) => {
    const fetchModels = async ({ source, budgetGel }: WalletQuery): Promise<Partial<WalletState>> => {
      if (source === 'local') {
        return { localModels: await WalletService.getLocalModels(apiClient, budgetGel) }
      }
      // Without customs, this bounds the bid for every model.
      const maxBidUsd = getHighestBidUsd(budgetGel, 0, get().assumptions)
      const parameters = { budgetGel, maxBidUsd, yearFrom: FIRST_REGISTRABLE_YEAR }
      return { auctionModels: maxBidUsd > 0 ? await WalletService.getAuctionModels(apiClient, parameters) : [] }
    }

    return {
      assumptions: DEFAULT_ASSUMPTIONS,
      query: null,
      status: 'idle',
      localModels: [],
      auctionModels: [],

      loadAssumptions: async () => set({ assumptions: (await storedAssumptions.readValue()) ?? DEFAULT_ASSUMPTIONS }),

      saveAssumptions: async (assumptions) => {
        await storedAssumptions.writeValue(assumptions)
        set({ assumptions })
      },

      searchModels: async (query) => {
        set({ query, status: 'loading', localModels: [], auctionModels: [] })
        const result = await fetchModels(query).catch((error: unknown) => ({
          status: toFailureStatus('Searching the wallet', error),
        }))
        if (get().query === query) {
          set({ status: 'ready', ...result })
        }
      },
    }
  })
}
