import { subDays } from 'date-fns/subDays'

import type { Dependencies } from '@/dependencies'
import { type CsvImporter, loadCsv, withImportTransaction } from '@/importers/csv/importCsv'
import { findLastImport } from '@/models/DatasetImport'
import type { Queryable } from '@/utils/database'

const SAMPLE_ORIGIN = 'samples'

export const hasImportedData = async (database: Queryable, dataset: string): Promise<boolean> => {
  const lastImport = await findLastImport(database, dataset)
  return lastImport !== undefined && lastImport.origin !== SAMPLE_ORIGIN
}

/**
 * Renews the samples at most once a day, which keeps them from going stale. Does nothing once the dataset holds real
 * data. The first real import deletes the samples.
 */
export const importSamples = async (
  { config, database, getCurrentTime }: Dependencies,
  importer: CsvImporter,
  generateCsv: () => string,
): Promise<void> => {
  const now = getCurrentTime()
  const isDue = async (queryable: Queryable): Promise<boolean> => {
    const lastImport = await findLastImport(queryable, importer.dataset)
    return !lastImport || (lastImport.origin === SAMPLE_ORIGIN && lastImport.importedAt < subDays(now, 1))
  }
  if (!(await isDue(database))) {
    return
  }
  await withImportTransaction(config.DATABASE_URL, importer, async (transaction) => {
    // A real import may have committed while this one waited for the lock.
    if (await isDue(transaction)) {
      await loadCsv(transaction, importer, {
        input: [Buffer.from(generateCsv())],
        importedAt: now,
        origin: SAMPLE_ORIGIN,
      })
    }
  })
}
