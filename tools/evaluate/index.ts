import { existsSync } from 'node:fs'
import path from 'node:path'
import { resolveArgumentPath } from '../utils/paths'
import { runCommand } from '../utils/runCommand'
import { getSuitePath, importSuite, listSuiteNames } from '../utils/suiteFiles'
import type { EvaluationSuite } from './evaluation'

const SUITE_DIRECTORY = path.join(__dirname, 'suites')

runCommand(async () => {
  const commandArguments = process.argv.slice(2)
  if (commandArguments.length !== 2) {
    throw new Error(`Usage: npm run evaluate -- <${listSuiteNames(SUITE_DIRECTORY).join('|')}> <cases file>`)
  }

  const [suiteName, casesFile] = commandArguments
  const suitePath = getSuitePath(SUITE_DIRECTORY, suiteName)
  const casesPath = resolveArgumentPath(casesFile)
  if (!existsSync(casesPath)) {
    throw new Error(`Cases file ${casesPath} does not exist`)
  }

  const evaluateCases = await importSuite<EvaluationSuite>(suitePath)
  await evaluateCases(casesPath)
})
