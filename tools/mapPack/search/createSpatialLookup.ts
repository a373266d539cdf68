import Flatbush from 'flatbush'
import type { Bounds } from '../../../mobile/domain/geo/bounds'

/** Returns null for no bounds, which Flatbush cannot hold. */
export const createTree = (boundsList: Bounds[]): Flatbush | null => {
  if (boundsList.length === 0) {
    return null
  }
  const tree = new Flatbush(boundsList.length)
  boundsList.forEach(({ west, south, east, north }) => tree.add(west, south, east, north))
  tree.finish()
  return tree
}

/** Returns a function that finds the items whose bounds intersect its argument. */
export const createSpatialLookup = <Item>(
  items: Item[],
  getItemBounds: (item: Item) => Bounds,
): ((bounds: Bounds) => Item[]) => {
  const tree = createTree(items.map(getItemBounds))
  return ({ west, south, east, north }) => tree?.search(west, south, east, north).map((index) => items[index]) ?? []
}

/** Splits `items` into the groups that intersecting bounds connect. A group starts with its first item in `items`. */
export const clusterByBounds = <Item>(items: Item[], getItemBounds: (item: Item) => Bounds): Item[][] => {
  const findItems = createSpatialLookup(items, getItemBounds)
  const remainingItems = new Set(items)
  const clusters: Item[][] = []
  for (const firstItem of remainingItems) {
    remainingItems.delete(firstItem)
    const cluster = [firstItem]
    for (let index = 0; index < cluster.length && remainingItems.size > 0; index++) {
      for (const neighbor of findItems(getItemBounds(cluster[index]))) {
        if (remainingItems.delete(neighbor)) {
          cluster.push(neighbor)
        }
      }
    }
    clusters.push(cluster)
  }
  return clusters
}
