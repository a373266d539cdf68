import cors from 'cors'
import express, { type Express } from 'express'

import { createApp } from '@/app'
import type { Controller } from '@/controllers/controller'
import type { Dependencies } from '@/dependencies'
import { countListings } from '@/domain/priceDistribution'
import { authenticateInstall, getInstallIdHash } from '@/middlewares/authentication'
import { LISTINGS_DATASET } from '@/models/ListingImport'
import { findSummaryDistribution } from '@/models/ListingPrice'

import { createFakePushGateway } from './createFakePushGateway'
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

/** The production app, plus CORS for the browser preview and the routes of the developer panel and browser tests. */
export const createDevApp = (dependencies: Dependencies): Express => {
  const pushGateway = createFakePushGateway(dependencies.pushGateway)
  return express()
    .use(cors({ exposedHeaders: 'Retry-After' }))
    .get('/dev/status', getDevStatus(dependencies))
    .put('/dev/push-failure', authenticateInstall, (_request, response) => {
      pushGateway.failingTokens.add(getInstallIdHash(response))
      response.status(204).end()
    })
    .use(createApp({ ...dependencies, pushGateway }))
}
