import { Router } from 'express'

import * as priceIndexController from '@/controllers/priceIndexController'
import type { Dependencies } from '@/dependencies'

export const createPriceIndexRoutes = (dependencies: Dependencies): Router =>
  Router().get('/index', priceIndexController.getPriceIndex(dependencies))
