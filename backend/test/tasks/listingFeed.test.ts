import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'

import { createApp } from '@/app'
import { startServer } from '@/server'
import { createListingFeedJob } from '@/tasks/listingFeed'
import { runJobIfDue } from '@/tasks/scheduler'

import { formatListingCsv } from '../../dev/listingCsv'
import { buildListings } from '../support/fixtures'
import { setUpBackend } from '../support/testBackend'

const FEED_CSV = formatListingCsv(buildListings([{ price: 5000, currency: 'USD' }]))
const LARGE_FEED_CSV = formatListingCsv(buildListings(Array(2000).fill({})))

const { createDependencies, getListings, advanceClock, logLines } = setUpBackend()
const handleFeedRequest = jest.fn()
const feedServer = createServer((_request, response) => handleFeedRequest(response))

const getFeedUrl = () => `http://127.0.0.1:${(feedServer.address() as AddressInfo).port}/feed.csv?token=secret`

const runFeedIfDue = () => {
  const dependencies = createDependencies({ LISTINGS_USD_RATE: 2.7 })
  return runJobIfDue(dependencies, createListingFeedJob(dependencies, getFeedUrl()), new AbortController().signal)
}

beforeAll(() => once(feedServer.listen(0, '127.0.0.1'), 'listening'))
beforeEach(() => handleFeedRequest.mockReset().mockImplementation((response) => response.end(FEED_CSV)))
afterAll(() => feedServer.close().closeAllConnections())

describe('listing feed', () => {
  it('imports the feed at the configured USD rate', async () => {
    await runFeedIfDue()

    expect(await getListings()).toMatchObject([{ priceGel: 13_500 }])
  })

  it('is downloaded by one of several instances', async () => {
    await Promise.all([runFeedIfDue(), runFeedIfDue(), runFeedIfDue()])

    expect(handleFeedRequest).toHaveBeenCalledTimes(1)
  })

  it.each([
    [359, 1],
    [360, 2],
  ])('after %i minutes has been downloaded %i times', async (minutes, expectedCount) => {
    await runFeedIfDue()
    advanceClock({ minutes })
    await runFeedIfDue()

    expect(handleFeedRequest).toHaveBeenCalledTimes(expectedCount)
  })

  it('is retried 15 minutes after a failure', async () => {
    handleFeedRequest.mockImplementationOnce((response) => response.writeHead(503).end())
    await runFeedIfDue()
    advanceClock({ minutes: 15 })
    await runFeedIfDue()

    expect(await getListings()).toHaveLength(1)
  })

  it('logs a failure without the address', async () => {
    handleFeedRequest.mockImplementationOnce((response) => response.writeHead(403).end())

    await runFeedIfDue()

    expect(JSON.parse(logLines[0]).message).toBe('Job listing-feed failed: LISTINGS_FEED_URL answered with status 403')
  })

  it('imports nothing from an interrupted download', async () => {
    handleFeedRequest.mockImplementationOnce((response) => response.write(LARGE_FEED_CSV, () => response.destroy()))

    await runFeedIfDue()

    expect(await getListings()).toEqual([])
  })

  it('cancels a stalled download when the server stops', async () => {
    handleFeedRequest.mockImplementationOnce((response) => response.write(LARGE_FEED_CSV))
    const dependencies = createDependencies({ LISTINGS_FEED_URL: getFeedUrl() })
    const server = await startServer(createApp(dependencies), dependencies)
    const copyProgressQuery =
      'SELECT 1 FROM pg_stat_progress_copy WHERE datname = current_database() AND bytes_processed > 0'
    while ((await dependencies.database.query(copyProgressQuery)).rowCount === 0) {
      await dependencies.database.query('SELECT pg_sleep(0.02)')
    }

    await server.stop()

    expect(await getListings()).toEqual([])
  })
})
