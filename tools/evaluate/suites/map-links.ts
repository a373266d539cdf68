import { readFileSync } from 'node:fs'
import { type EvaluationSuite, printCaseResults } from '../evaluation'
import { type MapLinkCase, scoreMapLinkCase } from '../mapLinks/scoreMapLinkCase'

const evaluateMapLinks: EvaluationSuite = async (casesPath) => {
  const cases = JSON.parse(readFileSync(casesPath, 'utf8')) as MapLinkCase[]
  printCaseResults(await Promise.all(cases.map(scoreMapLinkCase)))
}

export default evaluateMapLinks
