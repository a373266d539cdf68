import { createApp } from '@/app'
import { loadConfig } from '@/config/env.config'
import { createDependencies } from '@/dependencies'
import { startServer } from '@/server'
import { checkDatabase } from '@/utils/database'
import { runMain, waitForShutdownSignal } from '@/utils/process'

runMain(async () => {
  const config = loadConfig()
  await checkDatabase(config.DATABASE_URL)

  const dependencies = createDependencies(config)
  const shutdownSignal = waitForShutdownSignal()
  const server = await startServer(createApp(dependencies), dependencies)
  dependencies.logger.info('Listening', { port: server.port })

  await shutdownSignal
  await server.stop()
  await dependencies.database.end()
  dependencies.logger.info('Stopped')
})
