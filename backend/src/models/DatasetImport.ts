import type { Queryable } from '@/utils/database'

export interface DatasetImport {
  origin: string
  importedAt: Date
}

export const findLastImport = async (database: Queryable, dataset: string): Promise<DatasetImport | undefined> => {
  const { rows } = await database.query<DatasetImport>(
    'SELECT origin, imported_at AS "importedAt" FROM dataset_imports WHERE dataset = $1',
    [dataset],
  )
  return rows[0]
}

export const saveLastImport = async (
  database: Queryable,
  dataset: string,
  { origin, importedAt }: DatasetImport,
): Promise<void> => {
  await database.query(
    `INSERT INTO dataset_imports (dataset, origin, imported_at) VALUES ($1, $2, $3)
     ON CONFLICT (dataset) DO UPDATE SET origin = excluded.origin, imported_at = excluded.imported_at`,
    [dataset, origin, importedAt],
  )
}
