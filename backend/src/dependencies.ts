import type { Pool } from 'pg'

import type { Config } from '@/config/env.config'
import { createPostgresPushGateway } from '@/push/createPostgresPushGateway'
import type { PushGateway } from '@/push/PushGateway'
import { createDatabasePool } from '@/utils/database'
import { createLogger, type Logger } from '@/utils/logger'

/** What an entry point passes to routes and background tasks. */
export interface Dependencies {
  config: Config
  database: Pool
  logger: Logger
  pushGateway: PushGateway
  getCurrentTime: () => Date
}

export const createDependencies = (config: Config): Dependencies => {
  const logger = createLogger(config.LOG_LEVEL)
  const database = createDatabasePool(config, logger)
  const pushGateway = createPostgresPushGateway(config.DATABASE_URL, database, logger)
  return { config, database, logger, pushGateway, getCurrentTime: () => new Date() }
}
