import type { ApiClient } from './apiClient'
import type { AuctionRecord } from './generated/types.gen'
import { zAuctionRecords } from './generated/zod.gen'

export const getAuctionRecords = (apiClient: ApiClient, vin: string): Promise<AuctionRecord[]> =>
  apiClient.sendRequest({ url: `/auction/${encodeURIComponent(vin)}` }, zAuctionRecords)
