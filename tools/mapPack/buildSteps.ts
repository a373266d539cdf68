import type { BuildStep } from './BuildStep'
import { buildRouting } from './routing/buildRouting'
import { buildSearchIndexes } from './search/buildSearchIndexes'
import { buildTiles } from './tiles/buildTiles'

/** Every step on the calling thread, for a source that a worker cannot read from a file. */
export const BUILD_STEPS: BuildStep[] = [buildRouting, buildSearchIndexes, buildTiles]
