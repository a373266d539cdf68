import { getBoundsAround } from '../../../mobile/domain/geo/bounds'
import { clusterByBounds } from './createSpatialLookup'
import { groupBy } from './groupBy'
import type { SearchFeature } from './SearchFeature'

/** A site is often mapped as a node and as an outline. Of those with one category and name, keeps the most important. */
export const removeDuplicateFeatures = <Feature extends SearchFeature>(features: Feature[], gapM: number): Feature[] =>
  groupBy(
    features.toSorted((left, right) => right.importance - left.importance),
    ({ category, name }) => `${category} ${name?.ka}`,
  )
    .flatMap((group) => clusterByBounds(group, ({ point }) => getBoundsAround(point, gapM / 2)))
    .map(([feature]) => feature)
