import cors from 'cors'
import express, { type Express } from 'express'

import { createApp } from '@/app'
import type { Controller } from '@/controllers/controller'
import type { Dependencies } from '@/dependencies'
import { countListings } from '@/domain/priceDistribution'
import { LISTINGS_DATASET } from '@/models/ListingImport'
import { findSummaryDistribution } from '@/models/ListingPrice'

import { hasImportedData } from './seeds/importSamples'

interface DevStatus {
  listingSource: 'samples' | 'imported'
  listingCount: number
}

const getDevStatus: Controller<DevStatus> =
  ({ database, getCurrentTime }) =>
  async (_request, response) => {
    response.json({
      listingSource: (await hasImportedData(database, LISTINGS_DATASET)) ? 'imported' : 'samples',
      listingCount: countListings(await findSummaryDistribution(database, {}, getCurrentTime())),
    })
  }

/** The production app, plus CORS for the browser preview and the developer panel's route. */
export const createDevApp = (dependencies: Dependencies): Express =>
  express()
    .use(cors({ exposedHeaders: 'Retry-After' }))
    .get('/dev/status', getDevStatus(dependencies))
    .use(createApp(dependencies))
