import { parseArgs } from 'node:util'

import { type Config, loadConfig } from '@/config/env.config'
import { createDependencies } from '@/dependencies'
import { startServer } from '@/server'
import { runMain, waitForShutdownSignal } from '@/utils/process'

import { createDevApp } from './createDevApp'
import { prepareDatabase, withThrowawayDatabase } from './databases'
import { seeds } from './seeds'

const serveUntil = async (shutdownSignal: Promise<void>, config: Config): Promise<void> => {
  const dependencies = createDependencies(config)
  try {
    for (const runSeed of seeds) {
      await runSeed(dependencies)
    }
    const server = await startServer(createDevApp(dependencies), dependencies)
    console.log(`Development server listening on port ${server.port}`)
    await shutdownSignal
    await server.stop()
  } finally {
    await dependencies.database.end()
  }
}

runMain(async () => {
  const { values } = parseArgs({ options: { throwaway: { type: 'boolean' } } })
  const config = loadConfig()
  // Registered first, so that a signal during startup still drops a throwaway database.
  const shutdownSignal = waitForShutdownSignal()

  if (values.throwaway) {
    await withThrowawayDatabase(config.DATABASE_URL, (throwawayUrl) =>
      serveUntil(shutdownSignal, {
        ...config,
        DATABASE_URL: throwawayUrl,
        PUBLIC_BASE_URL: `http://localhost:${config.PORT}`,
      }),
    )
  } else {
    await prepareDatabase(config.DATABASE_URL)
    await serveUntil(shutdownSignal, config)
  }
})
