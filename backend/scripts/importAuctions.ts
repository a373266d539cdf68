import { parseArgs } from 'node:util'

import { loadConfig } from '@/config/env.config'
import { createAuctionImporter } from '@/importers/auctionImporter'
import { runImportCommand } from '@/importers/csv/runImportCommand'
import { getFileArgument } from '@/utils/openInputFile'
import { runMain } from '@/utils/process'

const USAGE = 'Usage: npm run import:auctions -- <file.csv> [--list-skipped]'

runMain(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'list-skipped': { type: 'boolean', default: false } },
  })
  const file = getFileArgument(positionals, USAGE)
  await runImportCommand(loadConfig(), createAuctionImporter(), { file, shouldListSkipped: values['list-skipped'] })
})
