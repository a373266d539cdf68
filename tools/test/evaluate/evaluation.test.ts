import path from 'node:path'
import { printCaseResults } from '../../evaluate/evaluation'
import { runTool } from '../runTool'

describe('printCaseResults', () => {
  afterEach(() => jest.restoreAllMocks())

  it('prints each failing case and then the totals', () => {
    const log = jest.spyOn(console, 'log').mockImplementation()

    printCaseResults([
      { outcome: 'match', description: 'case 1' },
      { outcome: 'mismatch', description: 'case 2' },
      { outcome: 'unanswered', description: 'case 3' },
    ])

    expect(log.mock.calls.flat()).toEqual([
      'mismatch: case 2',
      'unanswered: case 3',
      '{"caseCount":3,"matchCount":1,"mismatchCount":1}',
    ])
  })
})

describe('evaluate command', () => {
  it('fails with the usage when the cases file is omitted', () => {
    const result = runTool('evaluate', ['valuation'])

    expect(result).toMatchObject({ status: 1, stderr: expect.stringMatching(/Usage: .*valuation.* <cases file>/) })
  })

  it('fails with the available suites for an unknown suite', () => {
    const result = runTool('evaluate', ['unknown', 'cases.csv'])

    expect(result).toMatchObject({ status: 1, stderr: expect.stringMatching(/Unknown suite "unknown".*valuation/) })
  })

  it('fails with the path of a cases file in the format of another suite', () => {
    const result = runTool('evaluate', ['map-links', path.join(__dirname, '../../evaluate/guidance/drives.json')])

    expect(result).toMatchObject({ status: 1, stderr: expect.stringMatching(/drives\.json.*expected array/s) })
  })

  it('fails with the path of a missing cases file', () => {
    const result = runTool('evaluate', ['valuation', 'missing.csv'])

    expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining('missing.csv does not exist') })
  })
})
