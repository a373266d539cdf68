import { buffer } from 'node:stream/consumers'
import { parseArgs } from 'node:util'

import readWorkbook from 'read-excel-file/node'

import { loadConfig } from '@/config/env.config'
import { chainPriceIndex } from '@/importers/priceIndexWorkbook'
import { savePriceIndex } from '@/models/PriceIndex'
import { checkDatabase, withConnection } from '@/utils/database'
import { OperatorError } from '@/utils/errors'
import { getFileArgument, openInputFile } from '@/utils/openInputFile'
import { runMain } from '@/utils/process'

const USAGE = 'Usage: npm run import:price-index -- <workbook.xlsx>'

runMain(async () => {
  const file = getFileArgument(parseArgs({ allowPositionals: true }).positionals, USAGE)
  const worksheets = await readWorkbook(await buffer(openInputFile(file))).catch((error: unknown) => {
    throw new OperatorError(`${file} is not an .xlsx workbook. ${String(error)}`)
  })
  const points = chainPriceIndex(worksheets)

  const { DATABASE_URL } = loadConfig()
  await checkDatabase(DATABASE_URL)
  await withConnection(DATABASE_URL, (database) => savePriceIndex(database, points))
  console.log(`Imported ${points.length} months, up to ${points.at(-1)?.month}.`)
})
