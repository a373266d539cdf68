import type { ApiClient } from './apiClient'
import type { AuctionModel, GetAuctionModelsData, LocalModel } from './generated/types.gen'
import { zAuctionModels, zLocalModels } from './generated/zod.gen'

export const getLocalModels = (apiClient: ApiClient, budgetGel: number): Promise<LocalModel[]> =>
  apiClient.sendRequest({ url: '/wallet/local', params: { budgetGel } }, zLocalModels)

export const getAuctionModels = (
  apiClient: ApiClient,
  params: GetAuctionModelsData['query'],
): Promise<AuctionModel[]> => apiClient.sendRequest({ url: '/wallet/auction', params }, zAuctionModels)
