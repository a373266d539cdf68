import { OperatorError } from '@/utils/errors'

const DELIMITERS = [',', ';', '\t', '|']
const MAX_HEADER_LINE = 20

export interface CsvColumns {
  required: readonly string[]
  optional: readonly string[]
}

export interface CsvHeader {
  /** One-based. */
  line: number
  /** The index in the text at which the header starts. */
  offset: number
  delimiter: string
}

export interface CsvRowLayout {
  /** The cell index of each known column that the header has. */
  columnIndexes: Map<string, number>
  /** A row may end after its last required column. */
  minCellCount: number
  maxCellCount: number
}

/** Makes "engineCc", "Engine CC" and "engine_cc" equal. */
const normalizeColumnName = (name: string): string => name.toLowerCase().replace(/[^\p{L}\d]/gu, '')

/** Finds the line and the delimiter that yield every required column, so title rows and `sep=;` are passed over. */
export const findHeader = (text: string, columns: CsvColumns): CsvHeader => {
  const lines = [...text.matchAll(/[^\r\n]*(?:\r\n?|\n|$)/g)].slice(0, MAX_HEADER_LINE)
  let fewestMissingColumns = columns.required
  for (const [lineIndex, line] of lines.entries()) {
    for (const delimiter of DELIMITERS) {
      const names = line[0].split(delimiter).map(normalizeColumnName)
      const missingColumns = columns.required.filter((column) => !names.includes(normalizeColumnName(column)))
      if (missingColumns.length === 0) {
        return { line: lineIndex + 1, offset: line.index, delimiter }
      }
      if (missingColumns.length < fewestMissingColumns.length) {
        fewestMissingColumns = missingColumns
      }
    }
  }
  throw new OperatorError(
    `No complete header row in the first ${MAX_HEADER_LINE} lines. Missing columns: ${fewestMissingColumns.join(', ')}`,
  )
}

export const getRowLayout = (headerCells: string[], columns: CsvColumns): CsvRowLayout => {
  const names = headerCells.map(normalizeColumnName)
  const columnIndexes = new Map<string, number>()
  for (const column of [...columns.required, ...columns.optional]) {
    const name = normalizeColumnName(column)
    if (names.indexOf(name) !== names.lastIndexOf(name)) {
      throw new OperatorError(`The header row has the column ${column} twice`)
    }
    if (names.includes(name)) {
      columnIndexes.set(column, names.indexOf(name))
    }
  }
  const minCellCount = Math.max(...columns.required.map((column) => columnIndexes.get(column) ?? 0)) + 1
  return { columnIndexes, minCellCount, maxCellCount: headerCells.length }
}
