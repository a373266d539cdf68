import { spawnSync } from 'node:child_process'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { BACKEND_DIRECTORY } from '../../dev/databases'
import { formatListingCsv } from '../../dev/listingCsv'
import { writePriceIndexWorkbook } from '../../dev/priceIndexWorkbook'
import { buildListings } from '../support/fixtures'
import { setUpBackend } from '../support/testBackend'

const { client, createDependencies } = setUpBackend()
const callerDirectory = mkdtempSync(path.join(tmpdir(), 'car-value-test-'))

const runCommand = (script: string, ...commandArguments: string[]) =>
  spawnSync(process.execPath, ['--import', 'tsx', `scripts/${script}.ts`, ...commandArguments], {
    cwd: BACKEND_DIRECTORY,
    env: { ...process.env, DATABASE_URL: createDependencies().config.DATABASE_URL, INIT_CWD: callerDirectory },
    encoding: 'utf8',
  })

beforeAll(() =>
  writeFileSync(
    path.join(callerDirectory, 'cars.csv'),
    formatListingCsv(buildListings([{ currency: 'USD' }, { model: '' }])),
  ),
)
afterAll(() => rmSync(callerDirectory, { recursive: true }))

describe('import:listings', () => {
  it("imports a file relative to the caller's directory and prints the report", () => {
    expect(runCommand('importListings', 'cars.csv', '--usd-rate', '2.7')).toMatchObject({
      status: 0,
      stdout: 'Imported 1 of 2 rows.\n  1 skipped, model is empty: line 3\n',
    })
  })

  it('fails with one line for a missing file', () => {
    expect(runCommand('importListings', 'missing.csv')).toMatchObject({
      status: 1,
      stderr: `No such file: ${path.join(callerDirectory, 'missing.csv')}\n`,
    })
  })
})

describe('import:price-index', () => {
  it('stores the chained index of a workbook', async () => {
    const options = { yearCount: 1, otherItemCount: 2, getMonthlyIndex: () => 110 }
    await writePriceIndexWorkbook(path.join(callerDirectory, 'index.xlsx'), options)

    runCommand('importPriceIndex', 'index.xlsx')

    expect((await client.get('/index')).body).toContainEqual({ month: '2011-02', value: 121 })
  })

  it('refuses a file that is not a workbook', () => {
    expect(runCommand('importPriceIndex', 'cars.csv').stderr).toContain('is not an .xlsx workbook')
  })
})
