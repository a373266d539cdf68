import { spawnSync } from 'node:child_process'
import { ROOT_DIRECTORY } from './paths'

/** Runs a script of backend/package.json. npm starts without a shell, so `scriptArguments` need no quoting. */
export const runBackendScript = (scriptName: string, scriptArguments: string[] = []): void => {
  const npmPath = process.env.npm_execpath
  if (!npmPath) {
    throw new Error('npm_execpath is not set; start this command with "npm run"')
  }

  const { status, signal } = spawnSync(
    process.execPath,
    [npmPath, 'run', scriptName, '--silent', '--prefix', 'backend', '--', ...scriptArguments],
    { cwd: ROOT_DIRECTORY, stdio: 'inherit' },
  )
  if (status !== 0) {
    throw new Error(`"npm run ${scriptName} --prefix backend" exited with ${signal ?? status}`)
  }
}
