import type { Controller } from '@/controllers/controller'
import { findPriceIndex } from '@/models/PriceIndex'
import type { IndexPoint } from '@/schemas/priceIndexSchemas'

export const getPriceIndex: Controller<IndexPoint[]> =
  ({ database }) =>
  async (_request, response) => {
    response.json(await findPriceIndex(database))
  }
