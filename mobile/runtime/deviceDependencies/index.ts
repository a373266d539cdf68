import type { Billing } from '@/adapters/billing/Billing'
import type { AppDependencies } from '../dependencies'
import { createCoreDependencies } from './core'
import { createGarageDependencies } from './garage'
import { createMapPackDependencies } from './mapPack'
import { createDestinationsDependencies } from './destinations'
import { createGuidanceDependencies } from './guidance'
import { createCarScreenDependencies } from './carScreen'
import { createTroubleCodesDependencies } from './troubleCodes'
import { createScannerDependencies } from './scanner'
import { createDeadlinesDependencies } from './deadlines'
import { createNoticesDependencies } from './notices'
import { createDocumentsDependencies } from './documents'

/** Creates the real adapter for every capability of a phone. */
export const createDeviceDependencies = (apiUrl: string, billing: Billing): AppDependencies => ({
  ...createCoreDependencies(apiUrl, billing),
  ...createGarageDependencies(),
  ...createMapPackDependencies(),
  ...createDestinationsDependencies(),
  ...createGuidanceDependencies(),
  ...createCarScreenDependencies(),
  ...createTroubleCodesDependencies(),
  ...createScannerDependencies(),
  ...createDeadlinesDependencies(),
  ...createNoticesDependencies(),
  ...createDocumentsDependencies(),
})
