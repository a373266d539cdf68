import type { Dependencies } from '@/dependencies'
import { type CsvImporter, loadCsv, withImportTransaction } from '@/importers/csv/importCsv'
import { findLastImport } from '@/models/DatasetImport'
import type { Queryable } from '@/utils/database'

const SAMPLE_ORIGIN = 'samples'

export const hasImportedData = async (database: Queryable, dataset: string): Promise<boolean> => {
  const lastImport = await findLastImport(database, dataset)
  return lastImport !== undefined && lastImport.origin !== SAMPLE_ORIGIN
}

/** Does nothing once the dataset holds real data. The first real import deletes the samples. */
export const importSamples = (
  { database, getCurrentTime }: Dependencies,
  importer: CsvImporter,
  csv: string,
): Promise<void> =>
  withImportTransaction(database, importer, async (transaction) => {
    if (!(await hasImportedData(transaction, importer.dataset))) {
      await loadCsv(transaction, importer, {
        input: [Buffer.from(csv)],
        importedAt: getCurrentTime(),
        origin: SAMPLE_ORIGIN,
      })
    }
  })
