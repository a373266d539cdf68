import { readFileSync } from 'node:fs'
import { parse } from 'csv-parse/sync'
import { decodeIdentifierText } from '../../utils/decodeIdentifierText'
import { type EvaluationSuite, printCaseResults } from '../evaluation'
import { COMPARED_FIELDS, scoreVinCase, type VinCase } from '../vin/scoreVinCase'

const validateHeader = (header: string[]): string[] => {
  const missingColumns = ['identifier', ...COMPARED_FIELDS].filter((column) => !header.includes(column))
  if (missingColumns.length > 0) {
    throw new Error(`The header of the cases file lacks the columns ${missingColumns.join(', ')}`)
  }
  return header
}

const evaluateVins: EvaluationSuite = (casesPath) => {
  const cases = parse(readFileSync(casesPath), {
    bom: true,
    columns: validateHeader,
    skip_empty_lines: true,
    trim: true,
  }) as VinCase[]
  printCaseResults(cases.map((vinCase) => scoreVinCase(vinCase, decodeIdentifierText(vinCase.identifier))))
}

export default evaluateVins
