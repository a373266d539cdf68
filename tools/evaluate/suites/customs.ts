import { readFileSync } from 'node:fs'
import { estimateCustoms, TETRI_PER_GEL, type CustomsInput } from '../../../mobile/domain/customs/estimateCustoms'
import { printCaseResults, type CaseResult, type EvaluationSuite } from '../evaluation'

interface CustomsCase {
  id: string
  input: Omit<CustomsInput, 'steeringSide'> & { rightHandDrive: boolean }
  expected: Record<string, number>
}

const scoreCase = ({ id, input, expected }: CustomsCase): CaseResult => {
  const estimate = estimateCustoms({ ...input, steeringSide: input.rightHandDrive ? 'right' : 'left' })
  const actual: Record<string, number> = {
    exciseGel: estimate.exciseTetri / TETRI_PER_GEL,
    dutyGel: estimate.dutyTetri / TETRI_PER_GEL,
    feesGel: estimate.feesTetri / TETRI_PER_GEL,
    totalGel: estimate.totalTetri / TETRI_PER_GEL,
  }
  return {
    outcome: Object.entries(expected).every(([name, amountGel]) => actual[name] === amountGel) ? 'match' : 'mismatch',
    description: `${id}: expected ${JSON.stringify(expected)}, actual ${JSON.stringify(actual)}`,
  }
}

const evaluateCustoms: EvaluationSuite = (casesPath) => {
  printCaseResults((JSON.parse(readFileSync(casesPath, 'utf8')) as CustomsCase[]).map(scoreCase))
}

export default evaluateCustoms
