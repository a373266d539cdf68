import { writeFileSync } from 'node:fs'
import path from 'node:path'
import { ROOT_DIRECTORY } from '../utils/paths'
import { runCommand } from '../utils/runCommand'
import { buildCatalog } from './buildCatalog'
import { readSource } from './readSource'

const OUTPUT_FILE = 'mobile/assets/troubleCodes/catalog.json'

runCommand(async () => {
  const tables = buildCatalog(readSource())
  const json = `${JSON.stringify(tables)}\n`
  writeFileSync(path.join(ROOT_DIRECTORY, OUTPUT_FILE), json)
  console.log(
    `${OUTPUT_FILE}: ${Buffer.byteLength(json)} bytes, ${tables.codes.length} codes, ${tables.symptoms.length} symptoms`,
  )
})
