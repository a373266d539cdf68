// Bounds the size of the download, however many buildings and fields the extract has.
import type { TileLayerName } from '../../../mobile/domain/mapStyle/tileSchema'
import { countPositions, type TileFeature } from './TileFeature'

type PositionLimits = Partial<Record<TileLayerName, number>>

/** A position costs the archive about 2 bytes in a building, and 7 to 15 in other areas, which appear at more zooms. */
const POSITION_LIMITS: PositionLimits = { building: 2_500_000, landcover: 700_000, water: 300_000 }

/** Counts the positions of the optional areas, to find those that fit the limit of their layer. */
export class DetailBudget {
  /** By layer, and then by priority. */
  private readonly positionCounts = new Map<TileLayerName, number[]>()

  constructor(private readonly positionLimits = POSITION_LIMITS) {}

  addFeature({ layer, priority, geometry }: TileFeature): void {
    if (priority !== undefined && geometry.type === 'MultiPolygon') {
      const counts = this.positionCounts.get(layer) ?? []
      counts[priority] = (counts[priority] ?? 0) + countPositions(geometry)
      this.positionCounts.set(layer, counts)
    }
  }

  /** Call it after the last feature has been added. */
  createFilter(): (feature: Pick<TileFeature, 'layer' | 'priority'>) => boolean {
    const minPriorities = new Map([...this.positionCounts.keys()].map((layer) => [layer, this.getMinPriority(layer)]))
    return ({ layer, priority = Infinity }) => priority >= (minPriorities.get(layer) ?? 0)
  }

  /** The features of this priority and above fit the layer's limit. */
  private getMinPriority(layer: TileLayerName): number {
    const counts = this.positionCounts.get(layer) ?? []
    let remainingCount = this.positionLimits[layer] ?? Infinity
    for (let priority = counts.length - 1; priority >= 0; priority--) {
      remainingCount -= counts[priority] ?? 0
      if (remainingCount < 0) {
        return priority + 1
      }
    }
    return 0
  }
}
