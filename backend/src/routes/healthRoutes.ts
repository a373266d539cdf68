import { Router } from 'express'

import * as healthController from '@/controllers/healthController'
import type { Dependencies } from '@/dependencies'

export const createHealthRoutes = (dependencies: Dependencies): Router =>
  Router().get('/health', healthController.getHealth(dependencies))
