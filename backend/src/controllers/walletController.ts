import type { Controller } from '@/controllers/controller'
import { findAuctionModels, findLocalModels } from '@/models/Wallet'
import {
  type AuctionModel,
  auctionWalletQuerySchema,
  type LocalModel,
  localWalletQuerySchema,
} from '@/schemas/walletSchemas'
import { parseRequest } from '@/utils/parseRequest'

export const getLocalModels: Controller<LocalModel[]> =
  ({ database, getCurrentTime }) =>
  async (request, response) => {
    const { budgetGel } = parseRequest(localWalletQuerySchema, request.query)
    response.json(await findLocalModels(database, budgetGel, getCurrentTime()))
  }

export const getAuctionModels: Controller<AuctionModel[]> =
  ({ database, getCurrentTime }) =>
  async (request, response) => {
    const query = parseRequest(auctionWalletQuerySchema, request.query)
    response.json(await findAuctionModels(database, query, getCurrentTime()))
  }
