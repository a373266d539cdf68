import { describeUnlistedCode } from '../../domain/troubleCodes/describeUnlistedCode'
import type { TroubleCodeCatalog } from '../../domain/troubleCodes/troubleCode'

const catalog: TroubleCodeCatalog = { describeCode: describeUnlistedCode }

export const loadTroubleCodeCatalog = (): TroubleCodeCatalog => catalog
