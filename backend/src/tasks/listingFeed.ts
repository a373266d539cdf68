import type { Dependencies } from '@/dependencies'
import { importCsv } from '@/importers/csv/importCsv'
import { createListingImporter } from '@/importers/listingImporter'
import { type Job, runOnSchedule } from '@/tasks/scheduler'
import { OperatorError } from '@/utils/errors'

export const createListingFeedJob = ({ config, logger, getCurrentTime }: Dependencies, feedUrl: string): Job => ({
  name: 'listing-feed',
  intervalMinutes: config.LISTINGS_FEED_INTERVAL_MINUTES,
  run: async (signal) => {
    const response = await fetch(feedUrl, { signal })
    if (!response.ok || !response.body) {
      await response.body?.cancel()
      throw new OperatorError(`LISTINGS_FEED_URL answered with status ${response.status}`)
    }
    const importer = createListingImporter(config.LISTINGS_USD_RATE)
    const report = await importCsv(config.DATABASE_URL, importer, {
      input: response.body,
      importedAt: getCurrentTime(),
    })
    logger.info('Imported the listings feed', report)
  },
})

export const runListingFeed = async (dependencies: Dependencies, signal: AbortSignal): Promise<void> => {
  const feedUrl = dependencies.config.LISTINGS_FEED_URL
  if (feedUrl) {
    await runOnSchedule(dependencies, createListingFeedJob(dependencies, feedUrl), signal)
  }
}
