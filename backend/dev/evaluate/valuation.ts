import { parseArgs } from 'node:util'

import { loadConfig } from '@/config/env.config'
import { importCsv } from '@/importers/csv/importCsv'
import { formatReport } from '@/importers/csv/ImportReport'
import { createListingImporter } from '@/importers/listingImporter'
import { withConnection } from '@/utils/database'
import { getFileArgument, openInputFile } from '@/utils/openInputFile'
import { runMain } from '@/utils/process'

import { withThrowawayDatabase } from '../databases'
import { evaluateLeaveOneOut } from './leaveOneOut'

const USAGE = 'Usage: npm run evaluate:valuation -- <listings.csv>'

/** The results are ratios, so the rate matters only for a file that mixes currencies. */
const DEFAULT_USD_RATE = 2.7

const roundNumbers = (_key: string, value: unknown): unknown =>
  typeof value === 'number' ? Number(value.toFixed(4)) : value

runMain(async () => {
  const input = openInputFile(getFileArgument(parseArgs({ allowPositionals: true }).positionals, USAGE))
  const config = loadConfig()
  const importer = createListingImporter(config.LISTINGS_USD_RATE ?? DEFAULT_USD_RATE)
  const now = new Date()

  await withThrowawayDatabase(config.DATABASE_URL, async (throwawayUrl) => {
    console.log(formatReport(await importCsv(throwawayUrl, importer, { input, importedAt: now })))
    const { targetCount, ...fractions } = await withConnection(throwawayUrl, (database) =>
      evaluateLeaveOneOut(database, now),
    )
    console.log(`Valued each of ${targetCount} customs-cleared listings from the others.`)
    console.log(JSON.stringify(fractions, roundNumbers))
  })
})
