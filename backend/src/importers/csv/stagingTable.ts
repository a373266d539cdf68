import { pipeline } from 'node:stream/promises'

import { from as copyFrom } from 'pg-copy-streams'

import type { Queryable } from '@/utils/database'

const COPY_CHUNK_LENGTH = 65_536

export type StagedValue = string | number | boolean | Date | null
export type StagedRow = Record<string, StagedValue>

/** In COPY's CSV format an unquoted empty field is NULL. */
const formatCopyValue = (value: StagedValue | undefined): string => {
  if (typeof value === 'string') {
    return `"${value.replaceAll('"', '""')}"`
  }
  return value instanceof Date ? value.toISOString() : String(value ?? '')
}

async function* formatCopyChunks(rows: AsyncIterable<StagedRow>, columnNames: string[]): AsyncGenerator<string> {
  let chunk = ''
  for await (const row of rows) {
    chunk += `${columnNames.map((name) => formatCopyValue(row[name])).join(',')}\n`
    if (chunk.length >= COPY_CHUNK_LENGTH) {
      yield chunk
      chunk = ''
    }
  }
  yield chunk
}

/** Streams `rows` into the temporary table `staged_rows`, which lasts until the transaction ends. */
export const fillStagingTable = async (
  transaction: Queryable,
  columnTypes: Record<string, string>,
  rows: AsyncIterable<StagedRow>,
): Promise<void> => {
  const definitions = Object.entries(columnTypes).map(([name, type]) => `${name} ${type}`)
  await transaction.query(`CREATE TEMPORARY TABLE staged_rows (${definitions.join(', ')}) ON COMMIT DROP`)
  await pipeline(
    formatCopyChunks(rows, Object.keys(columnTypes)),
    transaction.query(copyFrom('COPY staged_rows FROM STDIN (FORMAT csv)')),
  )
  await transaction.query('ANALYZE staged_rows')
}
