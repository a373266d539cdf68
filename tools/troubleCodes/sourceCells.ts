import type { LocalizedText } from '../../mobile/domain/troubleCodes/troubleCode'

export const splitList = (cell: string, separator = ' '): string[] => (cell ? cell.split(separator) : [])

export const pickText = ({ ka, en, ru }: LocalizedText): LocalizedText => ({ ka, en, ru })

export const parseOption = <Option extends string>(cell: string, options: readonly Option[]): Option => {
  const option = options.find((candidate) => candidate === cell)
  if (!option) {
    throw new Error(`Unknown value "${cell}"; expected one of ${options.join(', ')}`)
  }
  return option
}

/** Returns a function that finds a row by its key. A repeated or unknown key is an error that names `tableName`. */
export const createRowLookup = <Row>(
  tableName: string,
  rows: Row[],
  getKey: (row: Row) => string,
): ((key: string) => Row) => {
  const rowsByKey = new Map<string, Row>()
  for (const row of rows) {
    if (rowsByKey.has(getKey(row))) {
      throw new Error(`${tableName}.tsv has more than one row for "${getKey(row)}"`)
    }
    rowsByKey.set(getKey(row), row)
  }

  return (key) => {
    const row = rowsByKey.get(key)
    if (!row) {
      throw new Error(`${tableName}.tsv has no row for "${key}"`)
    }
    return row
  }
}
