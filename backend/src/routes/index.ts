import type { Router } from 'express'

import type { Dependencies } from '@/dependencies'
import { createHealthRoutes } from '@/routes/healthRoutes'
import { createListingRoutes } from '@/routes/listingRoutes'
import { createValuationRoutes } from '@/routes/valuationRoutes'
import { createMapPackRoutes } from '@/routes/mapPackRoutes'
import { createQrPageRoutes } from '@/routes/qrPageRoutes'
import { createQrCardRoutes } from '@/routes/qrCardRoutes'
import { createNoticeRoutes } from '@/routes/noticeRoutes'
import { createAuctionRoutes } from '@/routes/auctionRoutes'
import { createPriceIndexRoutes } from '@/routes/priceIndexRoutes'
import { createWalletRoutes } from '@/routes/walletRoutes'

type RouteFactory = (dependencies: Dependencies) => Router

export const publicRouteFactories: RouteFactory[] = [createHealthRoutes, createMapPackRoutes, createQrPageRoutes]

/** These require an InstallId and receive a parsed JSON body. */
export const authenticatedRouteFactories: RouteFactory[] = [
  createValuationRoutes,
  createListingRoutes,
  createQrCardRoutes,
  createNoticeRoutes,
  createAuctionRoutes,
  createPriceIndexRoutes,
  createWalletRoutes,
]
