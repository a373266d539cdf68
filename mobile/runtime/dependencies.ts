import type { Database } from '@/database/Database'
import type { ApiClient } from '@/services/apiClient'
import type { CoreDependencies } from './features/core'
import type { GarageDependencies } from './features/garage'

/** Everything that an entry point hands to the app. */
export type AppDependencies = CoreDependencies & GarageDependencies

export interface StoreDependencies extends AppDependencies {
  database: Database
  apiClient: ApiClient
}
