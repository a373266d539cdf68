import { type CsvRow, InvalidRowError } from '@/importers/csv/CsvRow'
import type { CsvColumns } from '@/importers/csv/header'
import { addSkippedRow, formatReport, type ImportReport, type SkippedRow } from '@/importers/csv/ImportReport'
import { type ByteSource, readCsvRows } from '@/importers/csv/readCsvRows'
import { fillStagingTable, type StagedRow } from '@/importers/csv/stagingTable'
import { findLastImport, saveLastImport } from '@/models/DatasetImport'
import { type Queryable, withConnection } from '@/utils/database'
import { OperatorError } from '@/utils/errors'

const DEFAULT_ORIGIN = 'operator'
const PROGRESS_INTERVAL_ROWS = 20_000

/** What is particular to one dataset. */
export interface CsvImporter {
  dataset: string
  /** Every table that `mergeStagedRows` writes. */
  tables: string[]
  csvColumns: CsvColumns
  /** The SQL type of each key that `parseRow` returns. `staged_rows` has these columns and `line`. */
  stagedColumns: Record<string, string>
  /** Throws InvalidRowError to skip the row; any other error cancels the import. */
  parseRow: (row: CsvRow) => StagedRow
  /** Moves `staged_rows` into the dataset's tables and returns the rows that it left out. */
  mergeStagedRows: (transaction: Queryable, importedAt: Date) => Promise<SkippedRow[]>
}

export interface ImportOptions {
  input: ByteSource
  importedAt: Date
  /** Rows of different origins never mix: an import empties a dataset that another origin filled. */
  origin?: string
  onProgress?: (message: string) => void
  onSkippedRow?: (row: SkippedRow) => void
}

/**
 * Runs `action` in a transaction that holds the dataset's lock, so that imports are atomic and never overlap.
 * It has a connection of its own, without the timeouts of the pool.
 */
export const withImportTransaction = <Result>(
  databaseUrl: string,
  importer: CsvImporter,
  action: (transaction: Queryable) => Promise<Result>,
): Promise<Result> =>
  withConnection(databaseUrl, async (client) => {
    await client.query("SET statement_timeout = 0; SET work_mem = '64MB'; SET jit = off")
    // After a failure, closing the connection rolls this back.
    await client.query('BEGIN')
    await client.query('SELECT pg_advisory_xact_lock(hashtext($1))', [`import:${importer.dataset}`])
    const result = await action(client)
    await client.query('COMMIT')
    // Index-only scans need a current visibility map.
    await client.query(`VACUUM (ANALYZE) ${importer.tables.join(', ')}`)
    return result
  })

/** Must run inside `withImportTransaction`. */
export const loadCsv = async (
  transaction: Queryable,
  importer: CsvImporter,
  options: ImportOptions,
): Promise<ImportReport> => {
  const { input, importedAt, origin = DEFAULT_ORIGIN, onProgress, onSkippedRow } = options
  const report: ImportReport = { rowCount: 0, importedCount: 0, skipped: [] }
  let stagedCount = 0

  const skipRow = (row: SkippedRow): void => {
    addSkippedRow(report, row)
    onSkippedRow?.(row)
  }

  async function* parseValidRows(): AsyncGenerator<StagedRow> {
    for await (const row of readCsvRows(input, importer.csvColumns)) {
      report.rowCount += 1
      if (report.rowCount % PROGRESS_INTERVAL_ROWS === 0) {
        onProgress?.(`Read ${report.rowCount} rows`)
      }
      try {
        row.checkCellCount()
        yield Object.assign(importer.parseRow(row), { line: row.line })
        stagedCount += 1
      } catch (error) {
        if (!(error instanceof InvalidRowError)) {
          throw error
        }
        skipRow({ line: row.line, reason: error.message, value: error.value })
      }
    }
  }

  await fillStagingTable(transaction, { line: 'integer', ...importer.stagedColumns }, parseValidRows())
  // An empty feed must not count as a successful import, which would hide that the data is stale.
  if (stagedCount === 0) {
    throw new OperatorError(`The file has no valid row. ${formatReport(report)}`)
  }

  onProgress?.(`Saving ${stagedCount} rows`)
  const lastImport = await findLastImport(transaction, importer.dataset)
  if (lastImport && lastImport.origin !== origin) {
    await transaction.query(importer.tables.map((table) => `DELETE FROM ${table}`).join('; '))
  }
  const discardedRows = await importer.mergeStagedRows(transaction, importedAt)
  discardedRows.forEach(skipRow)
  await saveLastImport(transaction, importer.dataset, { origin, importedAt })
  return { ...report, importedCount: stagedCount - discardedRows.length }
}

export const importCsv = (databaseUrl: string, importer: CsvImporter, options: ImportOptions): Promise<ImportReport> =>
  withImportTransaction(databaseUrl, importer, (transaction) => loadCsv(transaction, importer, options))
