import Flatbush from 'flatbush'
import { type Bounds, getBounds, getBoundsAround } from './bounds'
import type { LatLon } from './LatLon'
import { doSegmentsIntersect, projectOnSegment } from './segment'

/** A closed line: its last point repeats its first. */
export type Ring = LatLon[]

const VALUES_PER_SEGMENT = 4

type Segment = [start: LatLon, end: LatLon]

/** An area of any number of outer and inner rings, under the even-odd rule, with an R-tree of its segments. */
export class Polygon {
  private constructor(
    /** Start latitude, start longitude, end latitude and end longitude of each segment. */
    readonly segments: Float64Array,
    private readonly index: Flatbush,
  ) {}

  static fromRings(rings: readonly Ring[]): Polygon {
    const segments = rings.flatMap((ring) => ring.slice(1).map((end, index): Segment => [ring[index], end]))
    const index = new Flatbush(segments.length)
    for (const segment of segments) {
      const { west, south, east, north } = getBounds(segment)
      index.add(west, south, east, north)
    }
    index.finish()
    const values = segments.flatMap(([start, end]) => [start.lat, start.lon, end.lat, end.lon])
    return new Polygon(Float64Array.from(values), index)
  }

  /** Restores a polygon from its `segments` and `indexBytes` without indexing it again. */
  static fromArrays(segments: Float64Array, indexBytes: Uint8Array): Polygon {
    return new Polygon(segments, Flatbush.from(indexBytes.buffer, indexBytes.byteOffset))
  }

  get indexBytes(): Uint8Array {
    return new Uint8Array(this.index.data, this.index.byteOffset)
  }

  containsPoint({ lat, lon }: LatLon): boolean {
    const eastwardCrossings = this.findSegments({ west: lon, south: lat, east: Infinity, north: lat }).filter(
      ([start, end]) =>
        start.lat > lat !== end.lat > lat &&
        lon < start.lon + ((lat - start.lat) / (end.lat - start.lat)) * (end.lon - start.lon),
    )
    return eastwardCrossings.length % 2 === 1
  }

  intersectsBoundary(start: LatLon, end: LatLon): boolean {
    return this.findSegments(getBounds([start, end])).some((segment) => doSegmentsIntersect(start, end, ...segment))
  }

  /** False guarantees that `bounds` lies wholly inside or wholly outside. */
  mayHaveBoundaryIn(bounds: Bounds): boolean {
    return this.findSegments(bounds).length > 0
  }

  isNearBoundary(point: LatLon, radiusM: number): boolean {
    return this.findSegments(getBoundsAround(point, radiusM)).some(
      (segment) => projectOnSegment(point, ...segment).distanceM <= radiusM,
    )
  }

  private findSegments({ west, south, east, north }: Bounds): Segment[] {
    return this.index.search(west, south, east, north).map((segmentIndex) => {
      const offset = segmentIndex * VALUES_PER_SEGMENT
      return [
        { lat: this.segments[offset], lon: this.segments[offset + 1] },
        { lat: this.segments[offset + 2], lon: this.segments[offset + 3] },
      ]
    })
  }
}
