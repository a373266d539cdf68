import { spawnSync } from 'node:child_process'
import { ROOT_DIRECTORY } from './paths'

/** Returns Node's arguments for a script of backend/package.json. npm starts without a shell, so none needs quoting. */
export const getBackendScriptArguments = (scriptName: string, scriptArguments: string[] = []): string[] => {
  const npmPath = process.env.npm_execpath
  if (!npmPath) {
    throw new Error('npm_execpath is not set; start this command with "npm run"')
  }
  return [npmPath, 'run', scriptName, '--silent', '--prefix', 'backend', '--', ...scriptArguments]
}

export const runBackendScript = (scriptName: string, scriptArguments: string[] = []): void => {
  const { status, signal } = spawnSync(process.execPath, getBackendScriptArguments(scriptName, scriptArguments), {
    cwd: ROOT_DIRECTORY,
    // `tsx --tsconfig` exports this variable, which would replace the server's own tsconfig.
    env: { ...process.env, TSX_TSCONFIG_PATH: undefined },
    stdio: 'inherit',
  })
  if (status !== 0) {
    throw new Error(`"npm run ${scriptName} --prefix backend" exited with ${signal ?? status}`)
  }
}
