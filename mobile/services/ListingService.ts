import type { ListingSort, MarketFilters } from '@/domain/market/marketFilters'
import type { ApiClient } from './apiClient'
import type { ListingPage, ListingSummary } from './generated/types.gen'
import { zListingPage, zListingSummary } from './generated/zod.gen'

export const getListings = (
  apiClient: ApiClient,
  filters: MarketFilters,
  sort: ListingSort,
  cursor?: string,
): Promise<ListingPage> =>
  apiClient.sendRequest({ url: '/listings', params: { ...filters, sort, cursor } }, zListingPage)

export const getListingSummary = (apiClient: ApiClient, filters: MarketFilters): Promise<ListingSummary> =>
  apiClient.sendRequest({ url: '/listings/summary', params: filters }, zListingSummary)
