import type { Controller } from '@/controllers/controller'
import { computeValuation } from '@/models/Valuation'
import {
  type Valuation,
  type ValuationBatch,
  valuationBatchRequestSchema,
  valuationQuerySchema,
} from '@/schemas/valuationSchemas'
import { parseRequest } from '@/utils/parseRequest'

export const getValuation: Controller<Valuation> =
  ({ database, getCurrentTime }) =>
  async (request, response) => {
    const vehicle = parseRequest(valuationQuerySchema, request.query)
    response.json(await computeValuation(database, vehicle, getCurrentTime()))
  }

export const getValuationBatch: Controller<ValuationBatch> =
  ({ database, getCurrentTime }) =>
  async (request, response) => {
    const { vehicles } = parseRequest(valuationBatchRequestSchema, request.body)
    const now = getCurrentTime()
    const valuations: Valuation[] = []
    // Sequential, so that one batch never occupies the whole connection pool.
    for (const vehicle of vehicles) {
      valuations.push(await computeValuation(database, vehicle, now))
    }
    response.json({ valuations })
  }
