import { z } from 'zod'

import type { ListingSort } from '@/schemas/listingSchemas'
import { HttpError } from '@/utils/errors'

const CURSOR_PATTERN = /^(\w+):(\d{1,13}):(\P{Cc}+)$/u
const integerKeySchema = z.int32()

/** The position of a page's last listing in the sort order. */
export interface ListingCursor {
  sortKey: number | Date
  id: string
}

export const encodeCursor = (sort: ListingSort, { sortKey, id }: ListingCursor): string =>
  Buffer.from(`${sort}:${Number(sortKey)}:${id}`).toString('base64url')

export const decodeCursor = (sort: ListingSort, cursor: string): ListingCursor => {
  const [, cursorSort, digits, id] = CURSOR_PATTERN.exec(Buffer.from(cursor, 'base64url').toString()) ?? []
  const sortKey = sort === 'newest' ? new Date(Number(digits)) : integerKeySchema.safeParse(Number(digits)).data
  if (cursorSort !== sort || sortKey === undefined || id === undefined) {
    throw new HttpError('invalid_request', `cursor: expected the nextCursor of a page with sort=${sort}`)
  }
  return { sortKey, id }
}
