import { createStore, type StoreApi } from 'zustand'
import type { ListingSort, MarketFilters } from '@/domain/market/marketFilters'
import type { StoreDependencies } from '@/runtime/dependencies'
import type { Listing, ListingSummary } from '@/services/generated/types.gen'
import * as ListingService from '@/services/ListingService'
import { toFailureStatus, type RequestStatus } from './requestStatus'

export interface MarketQuery {
  filters: MarketFilters
  sort: ListingSort
}

export interface MarketState {
  /** The latest query. An answer to any other is discarded. */
  query: MarketQuery | null
  status: RequestStatus
  nextPageStatus: RequestStatus
  listings: Listing[]
  summary: ListingSummary | null
  nextCursor: string | null
  searchListings(query: MarketQuery): Promise<void>
  loadNextPage(): Promise<void>
}

export type MarketStore = StoreApi<MarketState>

export const createMarketStore = ({ apiClient }: StoreDependencies): MarketStore =>
  createStore((set, get) => {
    const setIfCurrent = (query: MarketQuery, changes: Partial<MarketState>): void => {
      if (get().query === query) {
        set(changes)
      }
    }

    return {
      query: null,
      status: 'idle',
      nextPageStatus: 'idle',
      listings: [],
      summary: null,
      nextCursor: null,

      searchListings: async (query) => {
        set({ query, status: 'loading', nextPageStatus: 'idle', listings: [], summary: null, nextCursor: null })
        try {
          const [page, summary] = await Promise.all([
            ListingService.getListings(apiClient, query.filters, query.sort),
            ListingService.getListingSummary(apiClient, query.filters),
          ])
          setIfCurrent(query, { ...page, summary, status: 'ready' })
        } catch (error) {
          setIfCurrent(query, { status: toFailureStatus('Searching listings', error) })
        }
      },

      loadNextPage: async () => {
        const { query, listings, nextCursor, nextPageStatus } = get()
        if (!query || !nextCursor || nextPageStatus === 'loading') {
          return
        }
        set({ nextPageStatus: 'loading' })
        try {
          const page = await ListingService.getListings(apiClient, query.filters, query.sort, nextCursor)
          setIfCurrent(query, {
            listings: [...listings, ...page.listings],
            nextCursor: page.nextCursor,
            nextPageStatus: 'ready',
          })
        } catch (error) {
          setIfCurrent(query, { nextPageStatus: toFailureStatus('Loading the next listings page', error) })
        }
      },
    }
  })
