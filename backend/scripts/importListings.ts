import { parseArgs } from 'node:util'

import { loadConfig, usdRateSchema } from '@/config/env.config'
import { runImportCommand } from '@/importers/csv/runImportCommand'
import { createListingImporter } from '@/importers/listingImporter'
import { formatIssues, OperatorError } from '@/utils/errors'
import { getFileArgument } from '@/utils/openInputFile'
import { runMain } from '@/utils/process'

const USAGE = 'Usage: npm run import:listings -- <file.csv> [--usd-rate <GEL per USD>] [--list-skipped]'

const parseUsdRate = (text: string): number => {
  const result = usdRateSchema.safeParse(text)
  if (!result.success) {
    throw new OperatorError(`Invalid --usd-rate "${text}": ${formatIssues(result.error)}`)
  }
  return result.data
}

runMain(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'usd-rate': { type: 'string' }, 'list-skipped': { type: 'boolean', default: false } },
  })
  const file = getFileArgument(positionals, USAGE)
  const config = loadConfig()
  const usdRate = values['usd-rate'] === undefined ? config.LISTINGS_USD_RATE : parseUsdRate(values['usd-rate'])
  await runImportCommand(config, createListingImporter(usdRate), { file, shouldListSkipped: values['list-skipped'] })
})
