import { Router } from 'express'

import * as mapPackController from '@/controllers/mapPackController'
import type { Dependencies } from '@/dependencies'

export const createMapPackRoutes = (dependencies: Dependencies): Router =>
  Router()
    .get('/map-packs/manifest.json', mapPackController.getManifest(dependencies))
    .get('/map-packs/:buildId/:fileName', mapPackController.getPackFile(dependencies))
    .get('/map-packs/:buildId/:fileName/chunks/:chunkIndex', mapPackController.getPackChunk(dependencies))
