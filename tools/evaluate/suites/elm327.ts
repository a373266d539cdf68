import { readFileSync } from 'node:fs'
import { scoreElm327Case, type Elm327Case } from '../elm327/scoreElm327Case'
import { type EvaluationSuite, printCaseResults } from '../evaluation'

const evaluateElm327: EvaluationSuite = async (casesPath) => {
  const cases: Elm327Case[] = JSON.parse(readFileSync(casesPath, 'utf8'))
  printCaseResults(await Promise.all(cases.map(scoreElm327Case)))
}

export default evaluateElm327
