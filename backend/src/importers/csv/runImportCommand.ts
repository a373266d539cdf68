import type { Config } from '@/config/env.config'
import { type CsvImporter, importCsv } from '@/importers/csv/importCsv'
import { formatReport, formatRowLocation } from '@/importers/csv/ImportReport'
import { checkDatabase } from '@/utils/database'
import { openInputFile } from '@/utils/openInputFile'

/** The body of an operator's import command. Progress goes to standard error and the report to standard output. */
export const runImportCommand = async (
  config: Config,
  importer: CsvImporter,
  { file, shouldListSkipped }: { file: string; shouldListSkipped: boolean },
): Promise<void> => {
  await checkDatabase(config.DATABASE_URL)
  const report = await importCsv(config.DATABASE_URL, importer, {
    input: openInputFile(file),
    importedAt: new Date(),
    onProgress: console.error,
    onSkippedRow: shouldListSkipped
      ? (row) => console.log(`Skipped ${formatRowLocation(row)}: ${row.reason}`)
      : undefined,
  })
  console.log(formatReport(report))
  if (!shouldListSkipped && report.skipped.some(({ rowCount, examples }) => rowCount > examples.length)) {
    console.log('Pass --list-skipped to print every skipped row.')
  }
}
