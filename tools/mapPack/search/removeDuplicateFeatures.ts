import { getBounds, getBoundsAround } from '../../../mobile/domain/geo/bounds'
import { createSpatialLookup } from './createSpatialLookup'
import { compareByImportance, type SearchFeature } from './SearchFeature'

const isNamesake = (left: SearchFeature, right: SearchFeature): boolean =>
  left.category === right.category && left.name?.ka === right.name?.ka

/**
 * A site is often mapped as a node and as an outline. Removes each feature that lies within `gapM` of a kept, more
 * important one of the same category and name.
 */
export const removeDuplicateFeatures = <Feature extends SearchFeature>(
  features: Feature[],
  gapM: number,
): Feature[] => {
  const findFeatures = createSpatialLookup(features, ({ point }) => getBounds([point]))
  const keptFeatures = new Set<Feature>()
  for (const feature of features.toSorted(compareByImportance)) {
    const neighbors = findFeatures(getBoundsAround(feature.point, gapM))
    if (!neighbors.some((neighbor) => keptFeatures.has(neighbor) && isNamesake(neighbor, feature))) {
      keptFeatures.add(feature)
    }
  }
  return [...keptFeatures]
}
