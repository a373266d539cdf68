import { parseArgs } from 'node:util'

import { loadConfig } from '@/config/env.config'
import { createDependencies } from '@/dependencies'
import { importCsv } from '@/importers/csv/importCsv'
import { formatReport } from '@/importers/csv/ImportReport'
import { createListingImporter } from '@/importers/listingImporter'
import { OperatorError } from '@/utils/errors'
import { openInputFile } from '@/utils/openInputFile'
import { runMain } from '@/utils/process'

import { withThrowawayDatabase } from '../databases'
import { evaluateLeaveOneOut } from './leaveOneOut'

/** The results are ratios, so the rate matters only for a file that mixes currencies. */
const DEFAULT_USD_RATE = 2.7

const roundNumbers = (_key: string, value: unknown): unknown =>
  typeof value === 'number' ? Number(value.toFixed(4)) : value

runMain(async () => {
  const [file] = parseArgs({ allowPositionals: true }).positionals
  if (file === undefined) {
    throw new OperatorError('Usage: npm run evaluate:valuation -- <listings.csv>')
  }
  const input = openInputFile(file)
  const config = loadConfig()

  await withThrowawayDatabase(config.DATABASE_URL, async (throwawayUrl) => {
    const { database, getCurrentTime } = createDependencies({ ...config, DATABASE_URL: throwawayUrl })
    try {
      const importer = createListingImporter(config.LISTINGS_USD_RATE ?? DEFAULT_USD_RATE)
      console.log(formatReport(await importCsv(database, importer, { input, importedAt: getCurrentTime() })))
      const { targetCount, ...fractions } = await evaluateLeaveOneOut(database, getCurrentTime())
      console.log(`Valued each of ${targetCount} customs-cleared listings from the others.`)
      console.log(JSON.stringify(fractions, roundNumbers))
    } finally {
      await database.end()
    }
  })
})
