import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { cpSync, mkdirSync, mkdtempSync, rmSync, symlinkSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { setTimeout as delay } from 'node:timers/promises'
import { ROOT_DIRECTORY } from '../../utils/paths'

const createFakeProgram = (name, portVariable) => `
  process.on('SIGTERM', () => {
    console.log('${name} stopped')
    process.exit()
  })
  setTimeout(() => {}, 60_000)
  console.log('${name} started', process.env.${portVariable}, ...process.argv.slice(2))
`

const FAKE_SERVER = `console.log('serving', require('node:path').basename(process.env.MAP_PACK_DIR))
  ${createFakeProgram('server', 'PORT')}
`
const FAKE_EXPO = `${createFakeProgram('expo', 'EXPO_PUBLIC_DEV_SERVER_PORT')}
  process.stdin.on('data', () => process.exit())
`

let projectDirectory

const writeProjectFile = (relativePath, content) => {
  const filePath = path.join(projectDirectory, relativePath)
  mkdirSync(path.dirname(filePath), { recursive: true })
  writeFileSync(filePath, content)
}

/** Runs `npm run dev` until it has printed `expectedTexts`, calls `stop`, and returns the output of every process. */
const runDevCommand = async (expectedTexts, { stop = (npm) => npm.stdin.write('\x03'), port = '' } = {}) => {
  const npm = spawn('npm', ['run', 'dev'], {
    cwd: projectDirectory,
    env: { ...process.env, PORT: port, MAP_PACK_DIR: '' },
  })
  let output = ''
  npm.stdout.on('data', (chunk) => (output += chunk))
  npm.stderr.on('data', (chunk) => (output += chunk))
  const closed = once(npm, 'close')

  while (npm.exitCode === null && !expectedTexts.every((text) => output.includes(text))) {
    await delay(20)
  }
  stop(npm)
  await closed
  return output
}

describe('npm run dev', () => {
  const BOTH_STARTED = ['server started', 'expo started']

  beforeEach(() => {
    projectDirectory = mkdtempSync(path.join(tmpdir(), 'dev-command-'))
    for (const relativePath of [
      'package.json',
      'tools/dev',
      'tools/utils',
      'tools/mapPack/packDirectory.ts',
      'mobile/domain/mapPack',
    ]) {
      cpSync(path.join(ROOT_DIRECTORY, relativePath), path.join(projectDirectory, relativePath), { recursive: true })
    }
    symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(projectDirectory, 'node_modules'))
    writeProjectFile('mobile/node_modules/expo/bin/cli', FAKE_EXPO)
    writeProjectFile('tools/dev/sampleMap/index.ts', 'console.log("sample built")')
    writeProjectFile('backend/package.json', JSON.stringify({ scripts: { dev: 'node server.js' } }))
    writeProjectFile('backend/server.js', FAKE_SERVER)
    mkdirSync(path.join(projectDirectory, 'backend/node_modules'))
  })

  afterEach(() => rmSync(projectDirectory, { recursive: true }))

  it('starts the development entry point with the default server port', async () => {
    const output = await runDevCommand(BOTH_STARTED)

    expect(output).toContain('expo started 4002 start dev --dev-client --web')
  })

  it('passes PORT to the server and to Expo', async () => {
    const output = await runDevCommand(BOTH_STARTED, { port: '4100' })

    expect(output).toContain('server started 4100')
    expect(output).toContain('expo started 4100')
  })

  it('builds and serves the sample map on a fresh clone', async () => {
    const output = await runDevCommand(BOTH_STARTED)

    expect(output).toMatch(/sample built.*serving map-packs-sample/s)
  })

  it('serves the real packs once they have been built', async () => {
    writeProjectFile('map-packs/manifest.json', '{}')

    const output = await runDevCommand(BOTH_STARTED)

    expect(output).toContain('serving map-packs\n')
  })

  it('stops the server when Expo exits on Ctrl-C', async () => {
    const output = await runDevCommand(BOTH_STARTED)

    expect(output).toContain('server stopped')
  })

  it('stops Expo and the server when npm receives SIGTERM', async () => {
    const output = await runDevCommand(BOTH_STARTED, { stop: (npm) => npm.kill('SIGTERM') })

    expect(output).toMatch(/expo stopped.*server stopped/s)
  })

  it('keeps Expo running after the server fails', async () => {
    writeProjectFile('backend/server.js', 'console.error("server failed"); process.exit(1)')

    const output = await runDevCommand(['server failed', 'expo started'])

    expect(output).toContain('expo started')
    expect(output).not.toContain('expo stopped')
  })

  it('names the install command and starts Expo when backend/node_modules is missing', async () => {
    rmSync(path.join(projectDirectory, 'backend/node_modules'), { recursive: true })

    const output = await runDevCommand(['expo started'])

    expect(output).toMatch(/npm ci --prefix backend.*expo started/s)
  })
})
