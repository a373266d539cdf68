import { getDistanceM } from '../../../../mobile/domain/geo/distance'
import type { Territory } from '../../../../mobile/domain/routing/territory'
import type { OsmData } from '../../osm/OsmData'
import { parseWayAttributes, type WayAttributes } from '../tags/parseWayAttributes'
import { clipToTerritory } from './clipToTerritory'
import { measureRoad, type RoadMeasures } from './measureRoad'

/** Elevation, default limits and traffic zones are stored by road, so a long stretch is split at its next node. */
const MAX_ROAD_LENGTH_M = 800

export interface RoadWay extends WayAttributes {
  id: number
  firstNode: number
  lastNode: number
}

interface WayPart {
  way: RoadWay
  nodeIndexes: Uint32Array
}

/** The part of a way between two different junctions. */
export type Road = WayPart & RoadMeasures

const findAccessibleParts = (osm: OsmData, territory: Territory): WayPart[] => {
  const parts: WayPart[] = []
  for (const { id, tags, nodeIndexes } of osm.getWays(['highway'])) {
    const attributes = parseWayAttributes(tags)
    if (attributes) {
      const way = { id, firstNode: nodeIndexes[0], lastNode: nodeIndexes[nodeIndexes.length - 1], ...attributes }
      const distinctNodes = nodeIndexes.filter((node, index) => node !== nodeIndexes[index - 1])
      parts.push(...clipToTerritory(osm, territory, distinctNodes).map((run) => ({ way, nodeIndexes: run })))
    }
  }
  return parts
}

/** A loop is halved, so that no turn leads from an edge to itself. */
const splitLoop = (nodeIndexes: Uint32Array): Uint32Array[] => {
  const middleIndex = nodeIndexes.length >> 1
  return nodeIndexes[0] === nodeIndexes.at(-1)
    ? [nodeIndexes.subarray(0, middleIndex + 1), nodeIndexes.subarray(middleIndex)]
    : [nodeIndexes]
}

const splitAtJunctions = (
  osm: OsmData,
  nodeIndexes: Uint32Array,
  isJunction: (node: number) => boolean,
): Uint32Array[] => {
  const points = osm.getPoints(nodeIndexes)
  const runs: Uint32Array[] = []
  let startIndex = 0
  let lengthM = 0
  for (let index = 1; index < nodeIndexes.length; index++) {
    lengthM += getDistanceM(points[index - 1], points[index])
    if (index === nodeIndexes.length - 1 || isJunction(nodeIndexes[index]) || lengthM > MAX_ROAD_LENGTH_M) {
      runs.push(...splitLoop(nodeIndexes.subarray(startIndex, index + 1)))
      startIndex = index
      lengthM = 0
    }
  }
  return runs
}

/** Splits the drivable ways in accessible territory at shared nodes and at `barrierNodes`. */
export const extractRoads = (osm: OsmData, territory: Territory, barrierNodes: Iterable<number>): Road[] => {
  const parts = findAccessibleParts(osm, territory)
  // A barrier counts as one more use of its node.
  const useCounts = new Uint8ClampedArray(osm.nodeCount)
  for (const nodes of [barrierNodes, ...parts.map(({ nodeIndexes }) => nodeIndexes)]) {
    for (const node of nodes) {
      useCounts[node]++
    }
  }
  return parts.flatMap(({ way, nodeIndexes }) =>
    splitAtJunctions(osm, nodeIndexes, (node) => useCounts[node] > 1).map((run) => ({
      way,
      nodeIndexes: run,
      ...measureRoad(osm.getPoints(run)),
    })),
  )
}
