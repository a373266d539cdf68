import { Router } from 'express'

import * as walletController from '@/controllers/walletController'
import type { Dependencies } from '@/dependencies'

export const createWalletRoutes = (dependencies: Dependencies): Router =>
  Router()
    .get('/wallet/local', walletController.getLocalModels(dependencies))
    .get('/wallet/auction', walletController.getAuctionModels(dependencies))
