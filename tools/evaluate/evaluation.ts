/** The default export of a file in `suites/`. It prints its own report. `casesPath` is absolute and exists. */
export type EvaluationSuite = (casesPath: string) => void | Promise<void>

export type CaseOutcome = 'match' | 'mismatch' | 'unanswered'

export interface CaseResult {
  outcome: CaseOutcome
  /** Names the case, with its expected and actual values. */
  description: string
}

/** Prints each case that is not a match, then the totals as one JSON line. */
export const printCaseResults = (results: CaseResult[]): void => {
  for (const { outcome, description } of results) {
    if (outcome !== 'match') {
      console.log(`${outcome}: ${description}`)
    }
  }

  const countOutcome = (outcome: CaseOutcome): number => results.filter((result) => result.outcome === outcome).length
  const totals = {
    caseCount: results.length,
    matchCount: countOutcome('match'),
    mismatchCount: countOutcome('mismatch'),
  }
  console.log(JSON.stringify(totals))
}
