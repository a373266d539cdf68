import { type EvaluationSuite, printCaseResults } from '../evaluation'
import { mapLinkCaseSchema, scoreMapLinkCase } from '../mapLinks/scoreMapLinkCase'
import { readJsonCases } from '../readJsonCases'

const evaluateMapLinks: EvaluationSuite = async (casesPath) => {
  const cases = readJsonCases(casesPath, mapLinkCaseSchema.array())
  printCaseResults(await Promise.all(cases.map(scoreMapLinkCase)))
}

export default evaluateMapLinks
