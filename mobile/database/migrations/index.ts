import type { Migration } from '../Database'
import { garageMigration } from './001_garage'
import { placesMigration } from './002_places'
import { tripsMigration } from './003_trips'
import { parkingMigration } from './004_parking'
import { scansMigration } from './005_scans'
import { deadlinesMigration } from './006_deadlines'
import { noticesMigration } from './007_notices'
import { documentsMigration } from './008_documents'
import { importCostsMigration } from './009_importCosts'

/** In ascending order of `version`. A released migration is never edited. */
export const MIGRATIONS: Migration[] = [
  garageMigration,
  placesMigration,
  tripsMigration,
  parkingMigration,
  scansMigration,
  deadlinesMigration,
  noticesMigration,
  documentsMigration,
  importCostsMigration,
]
