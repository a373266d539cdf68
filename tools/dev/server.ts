import { spawn, spawnSync, type ChildProcess } from 'node:child_process'
import { existsSync } from 'node:fs'
import path from 'node:path'
import { ROOT_DIRECTORY } from '../utils/paths'
import { getBackendScriptArguments } from '../utils/runBackendScript'

const IS_WINDOWS = process.platform === 'win32'

/** Returns null when the server's packages are not installed. */
export const startServer = (port: string, mapPackDirectory: string): ChildProcess | null => {
  if (!existsSync(path.join(ROOT_DIRECTORY, 'backend/node_modules'))) {
    console.error('The server was not started because backend/node_modules is missing. Run "npm ci --prefix backend".')
    return null
  }

  return spawn(process.execPath, getBackendScriptArguments('dev'), {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, PORT: port, MAP_PACK_DIR: mapPackDirectory },
    // Expo reads the terminal's keys.
    stdio: ['ignore', 'inherit', 'inherit'],
    // npm's shell forwards no signals, so `stopServer` signals a process group.
    detached: !IS_WINDOWS,
  })
}

export const stopServer = (server: ChildProcess | null): void => {
  if (!server?.pid || server.exitCode !== null || server.signalCode !== null) {
    return
  }
  if (IS_WINDOWS) {
    spawnSync('taskkill', ['/pid', String(server.pid), '/t', '/f'])
  } else {
    process.kill(-server.pid, 'SIGTERM')
  }
}
