import { spawnSync } from 'node:child_process'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

import { stringify } from 'yaml'

import { BACKEND_DIRECTORY } from '../dev/databases'
import { NEWS_TEXTS } from './support/qrCards'
import { setUpBackend } from './support/testBackend'

const { client, createDependencies } = setUpBackend()
const inputDirectory = mkdtempSync(path.join(tmpdir(), 'car-value-test-'))

const publishFile = (content: string | Buffer) => {
  const file = path.join(inputDirectory, 'news.yaml')
  writeFileSync(file, content)
  return spawnSync(process.execPath, ['--import', 'tsx', 'scripts/publishNews.ts', file], {
    cwd: BACKEND_DIRECTORY,
    env: { ...process.env, DATABASE_URL: createDependencies().config.DATABASE_URL },
    encoding: 'utf8',
  })
}

afterAll(() => rmSync(inputDirectory, { recursive: true }))

describe('publish:news', () => {
  it.each([
    ['YAML with a byte order mark and CRLF', `\uFEFF${stringify(NEWS_TEXTS).replaceAll('\n', '\r\n')}`],
    ['JSON', JSON.stringify(NEWS_TEXTS)],
  ])('publishes %s', async (_format, content) => {
    publishFile(content)

    expect((await client.get('/notices')).body.news).toMatchObject([{ texts: NEWS_TEXTS }])
  })

  it('names a missing language', () => {
    expect(publishFile(stringify({ ...NEWS_TEXTS, ru: undefined }))).toMatchObject({
      status: 1,
      stderr: expect.stringMatching(/^Nothing was published\. ru: /),
    })
  })

  it('refuses a file that is not UTF-8', () => {
    expect(publishFile(Buffer.from(`\uFEFF${stringify(NEWS_TEXTS)}`, 'utf16le')).stderr).toContain('UTF-8')
  })
})
