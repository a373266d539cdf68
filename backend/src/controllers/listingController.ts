import type { Controller } from '@/controllers/controller'
import { buildHistogram, countListings, getMedian } from '@/domain/priceDistribution'
import { findListingPage } from '@/models/Listing'
import { findSummaryDistribution } from '@/models/ListingPrice'
import {
  listingFiltersSchema,
  type ListingPage,
  listingQuerySchema,
  type ListingSummary,
} from '@/schemas/listingSchemas'
import { parseRequest } from '@/utils/parseRequest'

export const getListings: Controller<ListingPage> =
  ({ database, getCurrentTime }) =>
  async (request, response) => {
    const query = parseRequest(listingQuerySchema, request.query)
    response.json(await findListingPage(database, query, getCurrentTime()))
  }

export const getListingSummary: Controller<ListingSummary> =
  ({ database, getCurrentTime }) =>
  async (request, response) => {
    const filters = parseRequest(listingFiltersSchema, request.query)
    const distribution = await findSummaryDistribution(database, filters, getCurrentTime())
    response.json({
      listingCount: countListings(distribution),
      medianGel: getMedian(distribution),
      histogram: buildHistogram(distribution),
    })
  }
