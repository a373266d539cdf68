import type { ApiClient } from './apiClient'
import type { IndexPoint } from './generated/types.gen'
import { zPriceIndex } from './generated/zod.gen'

export const getPriceIndex = (apiClient: ApiClient): Promise<IndexPoint[]> =>
  apiClient.sendRequest({ url: '/index' }, zPriceIndex)
