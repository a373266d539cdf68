import { readdirSync } from 'node:fs'
import path from 'node:path'
import { pathToFileURL } from 'node:url'

/** Each `<name>.ts` in `suiteDirectory` is one suite, so adding a suite edits no index. */
export const listSuiteNames = (suiteDirectory: string): string[] =>
  readdirSync(suiteDirectory)
    .filter((fileName) => fileName.endsWith('.ts'))
    .map((fileName) => path.basename(fileName, '.ts'))
    .sort()

export const getSuitePath = (suiteDirectory: string, suiteName: string): string => {
  const suiteNames = listSuiteNames(suiteDirectory)
  if (!suiteNames.includes(suiteName)) {
    throw new Error(`Unknown suite "${suiteName}"; expected one of ${suiteNames.join(', ')}`)
  }
  return path.join(suiteDirectory, `${suiteName}.ts`)
}

/** Returns the default export of the module at `suitePath`. */
export const importSuite = async <Suite>(suitePath: string): Promise<Suite> => {
  const suiteModule: { default: Suite } = await import(pathToFileURL(suitePath).href)
  return suiteModule.default
}
