import { spawnSync } from 'node:child_process'
import { ROOT_DIRECTORY } from '../utils/paths'

/** Runs `tools/<toolName>/index.ts` as its npm script does. */
export const runTool = (toolName, toolArguments) =>
  spawnSync(process.execPath, ['--import', 'tsx', `tools/${toolName}/index.ts`, ...toolArguments], {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
  })
