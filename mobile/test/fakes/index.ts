import { createCoreFakes } from './core'
import { createGarageFakes } from './garage'
import { createMapPackFakes } from './mapPack'
import { createDestinationsFakes } from './destinations'
import { createGuidanceFakes } from './guidance'
import { createCarScreenFakes } from './carScreen'
import { createTroubleCodesFakes } from './troubleCodes'
import { createScannerFakes } from './scanner'
import { createDeadlinesFakes } from './deadlines'
import { createNoticesFakes } from './notices'
import { createDocumentsFakes } from './documents'

/** A fake for every dependency of the app. */
export const createFakes = () => ({
  ...createCoreFakes(),
  ...createGarageFakes(),
  ...createMapPackFakes(),
  ...createDestinationsFakes(),
  ...createGuidanceFakes(),
  ...createCarScreenFakes(),
  ...createTroubleCodesFakes(),
  ...createScannerFakes(),
  ...createDeadlinesFakes(),
  ...createNoticesFakes(),
  ...createDocumentsFakes(),
})
