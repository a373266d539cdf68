import { getBearingDeg, getTurnAngleDeg } from '../../geo/bearing'
import { getDistanceM } from '../../geo/distance'
import type { LatLon } from '../../geo/LatLon'
import type { Maneuver, ManeuverType, TurnDirection } from '../DrivingRoute'
import type { RoutingGraph } from '../graph/openRoutingGraph'
import { getLineBearingDeg, getPointAtDistance } from '../routeGeometry'
import { BEARING_SAMPLE_LENGTH_M } from '../turnDirection'
import { combineMovements } from './combineMovements'
import { findMovements } from './findMovements'
import type { Movement } from './Movement'
import { getJunctionAngleDeg, getRoundaboutAngleDeg } from './pathAngles'
import { selectLanes } from './selectLanes'
import { ENDPOINT_TOLERANCE_M, type TracedPath } from './tracePath'

const MIN_ROADSIDE_DISTANCE_M = 4
const MIN_ROADSIDE_ANGLE_DEG = 30

const getDestinationSide = ({ line, distanceM }: TracedPath, destination: LatLon): TurnDirection => {
  const end = getPointAtDistance(line, distanceM)
  if (distanceM === 0 || getDistanceM(end, destination) < MIN_ROADSIDE_DISTANCE_M) {
    return 'straight'
  }
  const bearingDeg = getLineBearingDeg(line, distanceM - BEARING_SAMPLE_LENGTH_M, distanceM)
  const angleDeg = getTurnAngleDeg(bearingDeg, getBearingDeg(end, destination))
  if (Math.abs(angleDeg) < MIN_ROADSIDE_ANGLE_DEG) {
    return 'straight'
  }
  return angleDeg > 0 ? 'right' : 'left'
}

export const getManeuvers = (graph: RoutingGraph, path: TracedPath, destination: LatLon): Maneuver[] => {
  const { edges, edgeStartsM, line } = path

  const createManeuver = (type: ManeuverType, direction: TurnDirection, distanceM: number, edge: number): Maneuver => ({
    type,
    direction,
    turnAngleDeg: 0,
    location: getPointAtDistance(line, distanceM),
    distanceM,
    roundaboutExit: null,
    lanes: [],
    streetName: graph.streetNames?.getName(edge) ?? null,
    roadNumber: graph.roadNumbers.getName(edge),
  })

  const describeMovement = ({ type, direction, startIndex, endIndex, exitNumber }: Movement): Maneuver => {
    const maneuver = createManeuver(type, direction, Math.max(0, edgeStartsM[startIndex]), edges[endIndex])
    if (exitNumber === null) {
      maneuver.turnAngleDeg = type === 'uTurn' ? -180 : getJunctionAngleDeg(path, startIndex, endIndex)
      maneuver.lanes = selectLanes(graph.annotations.getLanes(edges[startIndex - 1]), direction)
    } else {
      const distanceM = Math.max(0, edgeStartsM[endIndex])
      maneuver.turnAngleDeg = getRoundaboutAngleDeg(path, startIndex, endIndex)
      maneuver.roundaboutExit = { exitNumber, distanceM, location: getPointAtDistance(line, distanceM) }
    }
    return maneuver
  }

  const lastIndex = edges.length - 1
  const startsAtJunction = lastIndex > 0 && edgeStartsM[1] <= ENDPOINT_TOLERANCE_M
  const endsAtJunction = lastIndex > 0 && path.distanceM - edgeStartsM[lastIndex] <= ENDPOINT_TOLERANCE_M
  const lastEdge = edges[endsAtJunction ? lastIndex - 1 : lastIndex]
  return [
    createManeuver('depart', 'straight', 0, edges[startsAtJunction ? 1 : 0]),
    ...combineMovements(graph.profiles, path, findMovements(path)).map(describeMovement),
    createManeuver('arrive', getDestinationSide(path, destination), path.distanceM, lastEdge),
  ]
}
