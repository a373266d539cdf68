import { Router } from 'express'

import * as valuationController from '@/controllers/valuationController'
import type { Dependencies } from '@/dependencies'

export const createValuationRoutes = (dependencies: Dependencies): Router =>
  Router()
    .get('/valuation', valuationController.getValuation(dependencies))
    .post('/valuation/batch', valuationController.getValuationBatch(dependencies))
