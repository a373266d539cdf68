import type { AppDependencies } from '@/runtime/dependencies'
import { createBrowserCoreDependencies } from './core'
import { createBrowserGarageDependencies } from './garage'
import { createBrowserMapPackDependencies } from './mapPack'
import { createBrowserDestinationsDependencies } from './destinations'
import { createBrowserGuidanceDependencies } from './guidance'
import { createBrowserCarScreenDependencies } from './carScreen'
import { createBrowserTroubleCodesDependencies } from './troubleCodes'
import { createBrowserScannerDependencies } from './scanner'
import { createBrowserDeadlinesDependencies } from './deadlines'
import { createBrowserNoticesDependencies } from './notices'
import { createBrowserDocumentsDependencies } from './documents'

/** The real adapters that work in a browser, and a stand-in for each of the others. */
export const createBrowserDependencies = (): AppDependencies => ({
  ...createBrowserCoreDependencies(),
  ...createBrowserGarageDependencies(),
  ...createBrowserMapPackDependencies(),
  ...createBrowserDestinationsDependencies(),
  ...createBrowserGuidanceDependencies(),
  ...createBrowserCarScreenDependencies(),
  ...createBrowserTroubleCodesDependencies(),
  ...createBrowserScannerDependencies(),
  ...createBrowserDeadlinesDependencies(),
  ...createBrowserNoticesDependencies(),
  ...createBrowserDocumentsDependencies(),
})
