import type { VehicleDetails } from '@/domain/vehicle/vehicle'
import type { ApiClient } from './apiClient'
import type { Valuation } from './generated/types.gen'
import { zValuationBatch } from './generated/zod.gen'

const MAX_BATCH_SIZE = 100

const getValuationBatch = async (apiClient: ApiClient, vehicles: VehicleDetails[]): Promise<Valuation[]> => {
  const data = {
    vehicles: vehicles.map(({ make, model, year, engineCc, fuel }) => ({
      make,
      model,
      year,
      fuel,
      cc: engineCc || undefined,
    })),
  }
  const responseSchema = zValuationBatch.refine(({ valuations }) => valuations.length === vehicles.length)
  const { valuations } = await apiClient.sendRequest({ method: 'post', url: '/valuation/batch', data }, responseSchema)
  return valuations
}

/** Returns one valuation for each of `vehicles`, in order. */
export const getValuations = async (apiClient: ApiClient, vehicles: VehicleDetails[]): Promise<Valuation[]> => {
  const valuations: Valuation[] = []
  for (let startIndex = 0; startIndex < vehicles.length; startIndex += MAX_BATCH_SIZE) {
    valuations.push(...(await getValuationBatch(apiClient, vehicles.slice(startIndex, startIndex + MAX_BATCH_SIZE))))
  }
  return valuations
}
