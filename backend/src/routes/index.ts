import type { Router } from 'express'

import type { Dependencies } from '@/dependencies'
import { createHealthRoutes } from '@/routes/healthRoutes'
import { createListingRoutes } from '@/routes/listingRoutes'
import { createValuationRoutes } from '@/routes/valuationRoutes'

type RouteFactory = (dependencies: Dependencies) => Router

export const publicRouteFactories: RouteFactory[] = [createHealthRoutes]

/** These require an InstallId and receive a parsed JSON body. */
export const authenticatedRouteFactories: RouteFactory[] = [createValuationRoutes, createListingRoutes]
