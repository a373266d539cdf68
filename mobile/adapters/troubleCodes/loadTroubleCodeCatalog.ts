import { createCatalog } from '../../domain/troubleCodes/createCatalog'
import type { TroubleCodeCatalog } from '../../domain/troubleCodes/troubleCode'

let catalog: TroubleCodeCatalog | undefined

/** Metro evaluates the tables on the first call, so they cost nothing at startup. */
export const loadTroubleCodeCatalog = (): TroubleCodeCatalog =>
  (catalog ??= createCatalog(require('../../assets/troubleCodes/catalog.json')))
