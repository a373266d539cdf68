import compression from 'compression'
import express, { type Express } from 'express'
import helmet from 'helmet'

import type { Dependencies } from '@/dependencies'
import { authenticateInstall } from '@/middlewares/authentication'
import { createErrorHandler, rejectUnknownRoute, sendErrorJson } from '@/middlewares/errorHandler'
import { pageHeaders, sendErrorPage } from '@/middlewares/qrPage'
import { createInstallRateLimit, createIpRateLimit } from '@/middlewares/rateLimits'
import { createRequestLog } from '@/middlewares/requestLog'
import { authenticatedRouteFactories, publicRouteFactories } from '@/routes'
import { QR_PAGE_PATH } from '@/routes/qrPageRoutes'

const MAX_BODY_SIZE = '64kb'

export const createApp = (dependencies: Dependencies): Express => {
  const { config, logger } = dependencies
  const app = express()
  app.set('trust proxy', config.TRUSTED_PROXY_COUNT)
  // No client revalidates a JSON response, so hashing each one is wasted. Static files have their own setting.
  app.set('etag', false)

  app.use(createRequestLog(logger), helmet(), compression())
  app.use(QR_PAGE_PATH, pageHeaders)
  app.use(createIpRateLimit(config))
  app.use(publicRouteFactories.map((createRoutes) => createRoutes(dependencies)))
  app.use(QR_PAGE_PATH, rejectUnknownRoute, createErrorHandler(logger, sendErrorPage))

  app.use(authenticateInstall, createInstallRateLimit(config), express.json({ limit: MAX_BODY_SIZE }))
  app.use(authenticatedRouteFactories.map((createRoutes) => createRoutes(dependencies)))

  app.use(rejectUnknownRoute, createErrorHandler(logger, sendErrorJson))
  return app
}
