import {
  KeepType,
  ManeuverType,
  OffRampType,
  OnRampType,
  TrafficSide,
  TurnType,
  type AutoManeuver,
  type ImageLane,
  type Maneuver,
  type PreferredImageLane,
  type RoutingManeuver,
} from '@iternio/react-native-auto-play'
import { Platform } from 'react-native'
import { LIGHT_COLORS } from '@/config/theme.config'
import { getInstruction } from '@/domain/guidance/instruction'
import type { Lane, TurnDirection } from '@/domain/routing/DrivingRoute'
import { joinCaption } from '@/lang/locale'
import type { CarBanner, CarManeuver } from '../CarView'
import { getMainDirection } from './arrowNames'
import { toBannerIconImage, toLaneImage, toManeuverImage } from './images'
import { toTravelEstimates } from './trips'

/** Instrument clusters and head-up displays draw their own arrows from these types. */
const MANEUVER_TYPES = {
  depart: { maneuverType: ManeuverType.Depart },
  goStraight: { maneuverType: ManeuverType.Straight },
  turnLeft: { maneuverType: ManeuverType.Turn, turnType: TurnType.NormalLeft },
  turnRight: { maneuverType: ManeuverType.Turn, turnType: TurnType.NormalRight },
  turnSlightLeft: { maneuverType: ManeuverType.Turn, turnType: TurnType.SlightLeft },
  turnSlightRight: { maneuverType: ManeuverType.Turn, turnType: TurnType.SlightRight },
  turnSharpLeft: { maneuverType: ManeuverType.Turn, turnType: TurnType.SharpLeft },
  turnSharpRight: { maneuverType: ManeuverType.Turn, turnType: TurnType.SharpRight },
  makeUTurn: { maneuverType: ManeuverType.Turn, turnType: TurnType.UTurnLeft },
  keepLeft: { maneuverType: ManeuverType.Keep, keepType: KeepType.Left },
  keepRight: { maneuverType: ManeuverType.Keep, keepType: KeepType.Right },
  keepMiddle: { maneuverType: ManeuverType.Keep, keepType: KeepType.FollowRoad },
  takeRampLeft: { maneuverType: ManeuverType.OnRamp, onRampType: OnRampType.SlightLeft },
  takeRampRight: { maneuverType: ManeuverType.OnRamp, onRampType: OnRampType.SlightRight },
  takeExitLeft: { maneuverType: ManeuverType.OffRamp, offRampType: OffRampType.SlightLeft },
  takeExitRight: { maneuverType: ManeuverType.OffRamp, offRampType: OffRampType.SlightRight },
  enterRoundabout: { maneuverType: ManeuverType.Roundabout },
  arriveAhead: { maneuverType: ManeuverType.Arrive },
  arriveLeft: { maneuverType: ManeuverType.ArriveLeft },
  arriveRight: { maneuverType: ManeuverType.ArriveRight },
} satisfies Record<ReturnType<typeof getInstruction>, Partial<Maneuver>>

/** Each lies inside the range that the library maps to Android Auto's lane shape of the same name. */
const LANE_ANGLES_DEG: Record<TurnDirection, number> = {
  uTurn: -180,
  sharpLeft: -150,
  left: -90,
  slightLeft: -30,
  straight: 0,
  slightRight: 30,
  right: 90,
  sharpRight: 150,
}

const toLane = (lane: Lane): ImageLane | PreferredImageLane => {
  const image = toLaneImage(lane)
  const angles = lane.directions.map((direction) => LANE_ANGLES_DEG[direction])
  const isPreferred = lane.activeDirection !== null
  // CarPlay treats any lane with a highlighted angle as usable, whereas Android Auto omits a lane without one.
  if (!isPreferred && Platform.OS === 'ios') {
    return { image, angles }
  }
  const highlightedAngle = LANE_ANGLES_DEG[getMainDirection(lane)]
  return { image, isPreferred, highlightedAngle, angles: angles.filter((angle) => angle !== highlightedAngle) }
}

const toRoutingManeuver = (id: string, carManeuver: CarManeuver): RoutingManeuver => {
  const { maneuver, instruction, roadName, lanes } = carManeuver
  return {
    ...MANEUVER_TYPES[getInstruction(maneuver)],
    ...(maneuver.roundaboutExit && { exitNumber: maneuver.roundaboutExit.exitNumber, angle: maneuver.turnAngleDeg }),
    type: 'routing',
    id,
    trafficSide: TrafficSide.Right,
    travelEstimates: toTravelEstimates(carManeuver),
    roadName: roadName ? [roadName] : undefined,
    // The car shows the first variant that fits.
    attributedInstructionVariants: [{ text: joinCaption(instruction, roadName) }, { text: instruction }],
    symbolImage: toManeuverImage(maneuver),
    linkedLaneGuidance: lanes.length > 0 ? { instructionVariants: [instruction], lanes: lanes.map(toLane) } : undefined,
    cardBackgroundColor: LIGHT_COLORS.guidanceBanner,
  }
}

const getContentId = ({ maneuver, instruction, roadName, lanes }: CarManeuver): string =>
  [maneuver.distanceM, instruction, roadName, lanes.length].join('/')

export const toAutoManeuver = (banner: CarBanner): AutoManeuver => {
  if (banner.kind === 'status') {
    const image = toBannerIconImage(banner.icon)
    return { type: 'message', title: banner.title, image, cardBackgroundColor: LIGHT_COLORS.guidanceBanner }
  }
  // For a known id, CarPlay updates only the distance, so the id changes with anything else that is shown.
  const { next, chained } = banner
  if (!chained) {
    return [toRoutingManeuver(getContentId(next), next)]
  }
  // Both ids change together, because the library drops a known manoeuvre that precedes a new one.
  const pairId = `${getContentId(next)}/${getContentId(chained)}`
  return [toRoutingManeuver(`${pairId}/next`, next), toRoutingManeuver(`${pairId}/chained`, chained)]
}
