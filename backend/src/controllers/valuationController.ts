import DataLoader from 'dataloader'

import type { Controller } from '@/controllers/controller'
import { computeValuations } from '@/models/Valuation'
import {
  MAX_BATCH_SIZE,
  type Valuation,
  type ValuationBatch,
  valuationBatchRequestSchema,
  valuationQuerySchema,
  type ValuationVehicle,
} from '@/schemas/valuationSchemas'
import { parseRequest } from '@/utils/parseRequest'

export const getValuation: Controller<Valuation> = ({ database, getCurrentTime }) => {
  // A round trip costs more than a valuation, so the requests of one event loop iteration share a query.
  const valuationLoader = new DataLoader<ValuationVehicle, Valuation>(
    (vehicles) => computeValuations(database, vehicles, getCurrentTime()),
    { cache: false, maxBatchSize: MAX_BATCH_SIZE, batchScheduleFn: (dispatchBatch) => setImmediate(dispatchBatch) },
  )
  return async (request, response) => {
    response.json(await valuationLoader.load(parseRequest(valuationQuerySchema, request.query)))
  }
}

export const getValuationBatch: Controller<ValuationBatch> =
  ({ database, getCurrentTime }) =>
  async (request, response) => {
    const { vehicles } = parseRequest(valuationBatchRequestSchema, request.body)
    response.json({ valuations: await computeValuations(database, vehicles, getCurrentTime()) })
  }
