import { spawnSync } from 'node:child_process'
import { runBackendScript } from '../utils/runBackendScript'

jest.mock('node:child_process', () => ({ spawnSync: jest.fn(() => ({ status: 0 })) }))

describe('runBackendScript', () => {
  it("does not pass the caller's tsconfig to the server's script", () => {
    jest.replaceProperty(process, 'env', { npm_execpath: 'npm-cli.js', TSX_TSCONFIG_PATH: 'tools/tsconfig.json' })

    runBackendScript('bench')

    expect(jest.mocked(spawnSync).mock.lastCall[2].env).toMatchObject({ TSX_TSCONFIG_PATH: undefined })
  })
})
