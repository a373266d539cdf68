import { spawnSync } from 'node:child_process'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { ROOT_DIRECTORY } from '../utils/paths'

const exportDirectory = mkdtempSync(path.join(tmpdir(), 'car-value-export-'))

afterAll(() => rmSync(exportDirectory, { recursive: true }))

const checkExport = (iosSources) => {
  const files = {
    'metadata.json': { fileMetadata: { android: { bundle: 'android.hbc' }, ios: { bundle: 'ios.hbc' } } },
    'android.hbc': '',
    'android.hbc.map': { sources: ['/mobile/index.ts'] },
    'ios.hbc': '',
    'ios.hbc.map': { sources: iosSources },
  }
  for (const [name, content] of Object.entries(files)) {
    writeFileSync(path.join(exportDirectory, name), JSON.stringify(content))
  }
  return spawnSync(process.execPath, ['--import', 'tsx', 'tools/checkBundles.ts', exportDirectory], {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
  })
}

describe('checkBundles', () => {
  it('accepts a library with a directory named dev', () => {
    expect(checkExport(['/mobile/index.ts', '/node_modules/expo/dev/index.js']).status).toBe(0)
  })

  it.each(['/mobile/dev/phone.ts', '/mobile/test/fakes/core.ts'])('rejects a bundle that contains %s', (source) => {
    expect(checkExport(['/mobile/index.ts', source])).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(source),
    })
  })

  it('rejects a source map with paths in an unknown format', () => {
    expect(checkExport(['index.ts']).stderr).toContain('does not contain the entry point')
  })
})
