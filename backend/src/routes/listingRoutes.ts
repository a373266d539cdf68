import { Router } from 'express'

import * as listingController from '@/controllers/listingController'
import type { Dependencies } from '@/dependencies'

export const createListingRoutes = (dependencies: Dependencies): Router =>
  Router()
    .get('/listings', listingController.getListings(dependencies))
    .get('/listings/summary', listingController.getListingSummary(dependencies))
