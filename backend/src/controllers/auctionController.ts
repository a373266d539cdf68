import type { Controller } from '@/controllers/controller'
import { findAuctionRecords } from '@/models/AuctionSale'
import { auctionParametersSchema, type AuctionRecord } from '@/schemas/auctionSchemas'
import { parseRequest } from '@/utils/parseRequest'

export const getAuctionRecords: Controller<AuctionRecord[]> =
  ({ database }) =>
  async (request, response) => {
    const { vin } = parseRequest(auctionParametersSchema, request.params)
    response.json(await findAuctionRecords(database, vin))
  }
