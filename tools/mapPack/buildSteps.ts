import type { BuildStep } from './BuildStep'
import { buildSearchIndexes } from './search/buildSearchIndexes'

export const BUILD_STEPS: BuildStep[] = [buildSearchIndexes]
