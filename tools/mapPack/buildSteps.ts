import type { BuildStep } from './BuildStep'
import { buildRouting } from './routing/buildRouting'
import { buildSearchIndexes } from './search/buildSearchIndexes'
import { buildTiles } from './tiles/buildTiles'

export const BUILD_STEPS: BuildStep[] = [buildRouting, buildSearchIndexes, buildTiles]
