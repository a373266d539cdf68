import { writeFileSync } from 'node:fs'
import path from 'node:path'
import initSqlJs from 'sql.js'
import { ROOT_DIRECTORY } from '../utils/paths'
import { runCommand } from '../utils/runCommand'
import { buildVinTables } from './buildVinTables'
import { downloadVpicDatabase } from './downloadVpicDatabase'

const OUTPUT_FILE = 'mobile/assets/vin/vinTables.json'

runCommand(async () => {
  const { Database } = await initSqlJs()
  const tables = buildVinTables(new Database(downloadVpicDatabase()))
  const json = `${JSON.stringify(tables)}\n`
  writeFileSync(path.join(ROOT_DIRECTORY, OUTPUT_FILE), json)

  const wmiCount = Object.keys(tables.manufacturers).length
  console.log(
    `${OUTPUT_FILE}: ${json.length} bytes, ${wmiCount} WMIs, ${tables.schemas.length} schemas, ` +
      `${tables.models.length} models, source date ${tables.sourceDate}`,
  )
})
