import { elm327CaseSchema, scoreElm327Case } from '../elm327/scoreElm327Case'
import { type EvaluationSuite, printCaseResults } from '../evaluation'
import { readJsonCases } from '../readJsonCases'

const evaluateElm327: EvaluationSuite = async (casesPath) => {
  const cases = readJsonCases(casesPath, elm327CaseSchema.array())
  printCaseResults(await Promise.all(cases.map(scoreElm327Case)))
}

export default evaluateElm327
