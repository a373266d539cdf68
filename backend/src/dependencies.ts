import type { Pool } from 'pg'

import type { Config } from '@/config/env.config'
import { createDatabasePool } from '@/utils/database'
import { createLogger, type Logger } from '@/utils/logger'

/** What an entry point passes to routes and background tasks. */
export interface Dependencies {
  config: Config
  database: Pool
  logger: Logger
  getCurrentTime: () => Date
}

export const createDependencies = (config: Config): Dependencies => {
  const logger = createLogger(config.LOG_LEVEL)
  return { config, database: createDatabasePool(config, logger), logger, getCurrentTime: () => new Date() }
}
