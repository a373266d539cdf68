import type { Database } from '@/database/Database'
import type { ApiClient } from '@/services/apiClient'
import type { CoreDependencies } from './features/core'
import type { GarageDependencies } from './features/garage'
import type { MapPackDependencies } from './features/mapPack'
import type { DestinationsDependencies } from './features/destinations'
import type { GuidanceDependencies } from './features/guidance'
import type { CarScreenDependencies } from './features/carScreen'
import type { TroubleCodesDependencies } from './features/troubleCodes'
import type { ScannerDependencies } from './features/scanner'
import type { DeadlinesDependencies } from './features/deadlines'
import type { NoticesDependencies } from './features/notices'
import type { DocumentsDependencies } from './features/documents'

/** Everything that an entry point hands to the app. */
export type AppDependencies = CoreDependencies &
  GarageDependencies &
  MapPackDependencies &
  DestinationsDependencies &
  GuidanceDependencies &
  CarScreenDependencies &
  TroubleCodesDependencies &
  ScannerDependencies &
  DeadlinesDependencies &
  NoticesDependencies &
  DocumentsDependencies

export interface StoreDependencies extends AppDependencies {
  database: Database
  apiClient: ApiClient
}
