import type { LatLon } from '../geo/LatLon'
import type { DrivingRoute, ElevationSample, HazardType, RouteSpan } from '../routing/DrivingRoute'
import { getPointAtDistance } from '../routing/routeGeometry'
import { findSpan } from './routeLookup'

const SPOKEN_ALTITUDES_M = [1000, 1500, 2000, 2500] as const
const MIN_STRUCTURE_LENGTH_M = 50
const MIN_SECTION_GAP_M = 600

/** Announced with their distance, before the car reaches them. */
export type WarningType = HazardType | 'sectionStart' | 'bridge' | 'tunnel'

export interface RoadWarning {
  type: WarningType
  distanceM: number
  location: LatLon
  limitKmh: number | null
}

/** Announced as the car passes them. */
export type Milestone = { distanceM: number } & (
  { type: 'sectionEnd' } | { type: 'altitude'; altitudeM: (typeof SPOKEN_ALTITUDES_M)[number] }
)

export interface RoadAlerts {
  warnings: RoadWarning[]
  milestones: Milestone[]
}

/** `minSpacingM`: one warning covers the others of its type that follow within this distance. */
const WARNING_RULES: Record<WarningType, { leadTimeS: number; minLeadM: number; minSpacingM: number }> = {
  speedCamera: { leadTimeS: 20, minLeadM: 200, minSpacingM: 60 },
  sectionStart: { leadTimeS: 20, minLeadM: 200, minSpacingM: 60 },
  levelCrossing: { leadTimeS: 15, minLeadM: 150, minSpacingM: 100 },
  speedBump: { leadTimeS: 8, minLeadM: 70, minSpacingM: 100 },
  mountainPass: { leadTimeS: 15, minLeadM: 200, minSpacingM: 1000 },
  tunnel: { leadTimeS: 12, minLeadM: 150, minSpacingM: 2000 },
  bridge: { leadTimeS: 10, minLeadM: 100, minSpacingM: 5000 },
}

export const isDanger = (type: WarningType): boolean =>
  type !== 'bridge' && type !== 'tunnel' && type !== 'mountainPass'

/** The warnings that are close enough to matter at `speedMps`, nearest first. */
export const listWarningsAhead = ({ warnings }: RoadAlerts, fromM: number, speedMps: number): RoadWarning[] =>
  warnings.filter(({ type, distanceM }) => {
    const { leadTimeS, minLeadM } = WARNING_RULES[type]
    return distanceM > fromM && distanceM - fromM <= Math.max(minLeadM, leadTimeS * speedMps)
  })

const listWarnings = ({ geometry, hazards, averageSpeedSections, bridges, tunnels }: DrivingRoute): RoadWarning[] => {
  const warnOfSpans = (type: WarningType, spans: (RouteSpan & { limitKmh?: number })[]): RoadWarning[] =>
    spans
      .filter(({ startM, endM }) => startM > 0 && endM - startM >= MIN_STRUCTURE_LENGTH_M)
      .map(({ startM, limitKmh = null }) => ({
        type,
        distanceM: startM,
        location: getPointAtDistance(geometry, startM),
        limitKmh,
      }))
  const candidates = [
    ...hazards,
    ...warnOfSpans('sectionStart', averageSpeedSections),
    ...warnOfSpans('bridge', bridges),
    ...warnOfSpans('tunnel', tunnels),
  ].sort((left, right) => left.distanceM - right.distanceM)

  const warnings: RoadWarning[] = []
  const coveredUntilM: Partial<Record<WarningType, number>> = {}
  for (const warning of candidates) {
    if (warning.distanceM >= (coveredUntilM[warning.type] ?? 0)) {
      warnings.push(warning)
      coveredUntilM[warning.type] = warning.distanceM + WARNING_RULES[warning.type].minSpacingM
    }
  }
  return warnings
}

/** A road that undulates around one altitude announces it once. */
const listAltitudeMilestones = (profile: ElevationSample[]): Milestone[] => {
  const milestones: Milestone[] = []
  let previousAltitudeM: number | null = null
  for (let index = 1; index < profile.length; index++) {
    const { distanceM, elevationM } = profile[index]
    const lowM = Math.min(profile[index - 1].elevationM, elevationM)
    const highM = Math.max(profile[index - 1].elevationM, elevationM)
    const altitudeM = SPOKEN_ALTITUDES_M.find((candidateM) => lowM < candidateM && candidateM <= highM)
    if (altitudeM && altitudeM !== previousAltitudeM) {
      milestones.push({ type: 'altitude', distanceM, altitudeM })
      previousAltitudeM = altitudeM
    }
  }
  return milestones
}

/** Where one section runs into the next, announcing its end would tell the driver that the control is over. */
const listSectionEnds = ({ averageSpeedSections }: DrivingRoute): Milestone[] =>
  averageSpeedSections
    .filter(({ endM }) => !findSpan(averageSpeedSections, endM + MIN_SECTION_GAP_M))
    .map(({ endM }) => ({ type: 'sectionEnd', distanceM: endM }))

export const listRoadAlerts = (route: DrivingRoute): RoadAlerts => ({
  warnings: listWarnings(route),
  milestones: [...listSectionEnds(route), ...listAltitudeMilestones(route.elevationProfile)],
})
