import type { CatalogTables } from './catalogTables'
import { describeCode } from './describeCode'
import { searchByCode } from './searchByCode'
import { createWordSearch } from './searchByWords'
import type { TroubleCodeCatalog } from './troubleCode'

export const createCatalog = (tables: CatalogTables): TroubleCodeCatalog => {
  const { codes, commonCodes, searchIndex, symptoms } = tables
  const searchByWords = createWordSearch(searchIndex, codes)
  return {
    codes,
    commonCodes,
    symptoms,
    describeCode: (code) => describeCode(tables, code),
    searchCodes: (query) => {
      const namedCodes = searchByCode(codes, query)
      return namedCodes.length > 0 ? namedCodes : searchByWords(query)
    },
  }
}
