import { Router } from 'express'

import * as auctionController from '@/controllers/auctionController'
import type { Dependencies } from '@/dependencies'

export const createAuctionRoutes = (dependencies: Dependencies): Router =>
  Router().get('/auction/:vin', auctionController.getAuctionRecords(dependencies))
