const MAX_EXAMPLE_COUNT = 5

export interface SkippedRow {
  line: number
  /** The same text for every row with this fault, so that rows can be counted by it. */
  reason: string
  value?: string
}

export interface ImportReport {
  rowCount: number
  importedCount: number
  skipped: { reason: string; rowCount: number; examples: Omit<SkippedRow, 'reason'>[] }[]
}

export const addSkippedRow = (report: ImportReport, { reason, ...example }: SkippedRow): void => {
  let group = report.skipped.find((candidate) => candidate.reason === reason)
  if (!group) {
    group = { reason, rowCount: 0, examples: [] }
    report.skipped.push(group)
  }
  group.rowCount += 1
  if (group.examples.length < MAX_EXAMPLE_COUNT) {
    group.examples.push(example)
  }
}

export const formatRowLocation = ({ line, value }: Omit<SkippedRow, 'reason'>): string =>
  value ? `line ${line} (${JSON.stringify(value)})` : `line ${line}`

export const formatReport = ({ rowCount, importedCount, skipped }: ImportReport): string => {
  const reasonLines = skipped.map((group) => {
    const ellipsis = group.rowCount > group.examples.length ? ', …' : ''
    return `  ${group.rowCount} skipped, ${group.reason}: ${group.examples.map(formatRowLocation).join(', ')}${ellipsis}`
  })
  return [`Imported ${importedCount} of ${rowCount} rows.`, ...reasonLines].join('\n')
}
