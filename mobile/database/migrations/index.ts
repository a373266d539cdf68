import type { Migration } from '../Database'
import { garageMigration } from './001_garage'

/** In ascending order of `version`. A released migration is never edited. */
export const MIGRATIONS: Migration[] = [garageMigration]
