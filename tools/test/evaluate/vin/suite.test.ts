import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { runTool } from '../../runTool'

const evaluateCsv = (csv) => {
  const directory = mkdtempSync(path.join(tmpdir(), 'vin-cases-'))
  const casesPath = path.join(directory, 'cases.csv')
  writeFileSync(casesPath, csv)
  const result = runTool('evaluate', ['vin', casesPath])
  rmSync(directory, { recursive: true })
  return result
}

describe('evaluate vin', () => {
  it('prints each failing case and the totals', () => {
    const { stdout } = evaluateCsv(
      'identifier,make,model,year,engineCc,fuel\n' +
        'DAA-NHW20-1234567,Toyota,Prius,,1500,hybrid\n' +
        'GD1-1234567,Honda,Civic,,,\n' +
        'unreadable,Honda,Fit,,,\n',
    )

    expect(stdout.trim().split('\n')).toEqual([
      'mismatch: GD1-1234567 expected Honda,Civic,,, decoded Honda,Fit,,1339,petrol (model)',
      'unanswered: unreadable expected Honda,Fit,,, decoded ,,,,',
      '{"caseCount":3,"matchCount":1,"mismatchCount":1}',
    ])
  })

  it('names the missing columns', () => {
    expect(evaluateCsv('identifier,make,model,year\n').stderr).toContain('lacks the columns engineCc, fuel')
  })
})
