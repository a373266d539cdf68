// Every figure here is an assumption about average driving, including ordinary stops at junctions.
import { RADIANS_PER_DEGREE } from '../../../../mobile/domain/geo/distance'
import { KMH_PER_MPS } from '../../../../mobile/domain/geo/speed'
import type { RoadClass } from '../../../../mobile/domain/routing/roadClass'
import type { Road, RoadWay } from '../network/extractRoads'

const CLASS_SPEEDS_KMH: Record<RoadClass, { rural: number; builtUp: number }> = {
  motorway: { rural: 100, builtUp: 100 },
  trunk: { rural: 78, builtUp: 60 },
  primary: { rural: 65, builtUp: 58 },
  secondary: { rural: 55, builtUp: 50 },
  tertiary: { rural: 42, builtUp: 40 },
  unclassified: { rural: 27, builtUp: 25 },
  residential: { rural: 25, builtUp: 25 },
  livingStreet: { rural: 10, builtUp: 10 },
  service: { rural: 15, builtUp: 12 },
  track: { rural: 15, builtUp: 15 },
}

const AVERAGE_SHARE_OF_LIMIT = 0.85
const LINK_SPEED_FACTOR = 0.6
const SINGLE_LANE_SPEED_FACTOR = 0.6
const ROUGH_SPEED_FACTOR = 0.7
const UNPAVED_SPEED_KMH = 30
const FOUR_WHEEL_DRIVE_SPEED_KMH = 15
const LATERAL_ACCELERATION_MPS2 = 2.5
const HAIRPIN_SPEED_KMH = 30
const CURVE_SPEED_STEP_KMH = 5

const getWaySpeedKmh = ({ roadClass, isLink, isSingleLane, isRough }: RoadWay, isBuiltUp: boolean): number =>
  CLASS_SPEEDS_KMH[roadClass][isBuiltUp ? 'builtUp' : 'rural'] *
  (isLink ? LINK_SPEED_FACTOR : 1) *
  (isSingleLane ? SINGLE_LANE_SPEED_FACTOR : 1) *
  (isRough ? ROUGH_SPEED_FACTOR : 1)

/** The speed at the road's mean curve radius, rounded so that roads share profiles. */
const getCurveSpeedKmh = ({ lengthM, totalBendDeg }: Road): number => {
  if (totalBendDeg === 0) {
    return Infinity
  }
  const radiusM = lengthM / (totalBendDeg * RADIANS_PER_DEGREE)
  const speedKmh = Math.sqrt(LATERAL_ACCELERATION_MPS2 * radiusM) * KMH_PER_MPS
  return Math.max(HAIRPIN_SPEED_KMH, Math.round(speedKmh / CURVE_SPEED_STEP_KMH) * CURVE_SPEED_STEP_KMH)
}

/** The class speeds already allow for the default limits, so only `signedLimitKmh` lowers them. */
export const getFreeFlowSpeedKmh = (road: Road, signedLimitKmh: number | null, isBuiltUp: boolean): number => {
  const { isUnpaved, isFourWheelDrive } = road.way
  return Math.ceil(
    Math.min(
      getWaySpeedKmh(road.way, isBuiltUp),
      (signedLimitKmh ?? Infinity) * AVERAGE_SHARE_OF_LIMIT,
      getCurveSpeedKmh(road),
      isUnpaved ? UNPAVED_SPEED_KMH : Infinity,
      isFourWheelDrive ? FOUR_WHEEL_DRIVE_SPEED_KMH : Infinity,
    ),
  )
}
