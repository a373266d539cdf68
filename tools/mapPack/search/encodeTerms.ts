import { getRowOffsets } from '../../../mobile/domain/mapPack/getRowOffsets'
import type { Sections } from '../../../mobile/domain/mapPack/sectionFormat'
import { encodeStringTable } from '../../../mobile/domain/mapPack/stringTable'
import type { TERM_LAYOUT } from '../../../mobile/domain/mapSearch/searchFormat'
import { Interner } from '../Interner'
import { listContextTerms, listNameTerms } from './listTerms'
import type { SearchFeature } from './SearchFeature'

/** Turns the terms of each feature into the features of each term. */
const invertRows = (termRows: number[][], termCount: number): number[][] => {
  const postingRows = Array.from({ length: termCount }, (): number[] => [])
  termRows.forEach((row, featureIndex) => row.forEach((termIndex) => postingRows[termIndex].push(featureIndex)))
  return postingRows
}

export const encodeTerms = (features: SearchFeature[]): Sections<typeof TERM_LAYOUT> => {
  const nameShares = features.map(listNameTerms)
  const nameTerms = nameShares.map((shareByTerm) => [...shareByTerm.keys()])
  const contextTerms = features.map(listContextTerms)

  const sortedTerms = [...new Set([nameTerms, contextTerms].flat(2))].sort()
  const terms = new Interner<string>()
  sortedTerms.forEach((term) => terms.intern(term))
  const termTable = encodeStringTable(sortedTerms)

  const nameRows = nameTerms.map((row) => row.map((term) => terms.intern(term)))
  const contextRows = contextTerms.map((row) => row.map((term) => terms.intern(term)))
  const namePostingRows = invertRows(nameRows, sortedTerms.length)
  const contextPostingRows = invertRows(contextRows, sortedTerms.length)

  return {
    termOffsets: termTable.offsets,
    termCodes: Uint8Array.from(termTable.codeUnits),
    nameTermOffsets: getRowOffsets(nameRows),
    nameTerms: Uint32Array.from(nameRows.flat()),
    nameTermShares: Uint8Array.from(nameShares.flatMap((shareByTerm) => [...shareByTerm.values()])),
    contextTermOffsets: getRowOffsets(contextRows),
    contextTerms: Uint32Array.from(contextRows.flat()),
    namePostingOffsets: getRowOffsets(namePostingRows),
    namePostings: Uint32Array.from(namePostingRows.flat()),
    contextPostingOffsets: getRowOffsets(contextPostingRows),
    contextPostings: Uint32Array.from(contextPostingRows.flat()),
  }
}
