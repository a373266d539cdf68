// Every figure here is an assumption, not a measurement.
import { ROAD_TIERS, type RoadClass, type RoadTier } from './roadClass'

export const TRAFFIC_ZONES = ['rural', 'settlement', 'tbilisi', 'batumi', 'kutaisi', 'rustavi'] as const
export type TrafficZone = (typeof TRAFFIC_ZONES)[number]

interface ZoneTraffic {
  /** The share by which travel time grows at a load of 100%. */
  peakDelay: Record<RoadTier, number>
  /** The load in percent at the start of each hour, from Monday 00:00. */
  weeklyLoad: number[]
}

// prettier-ignore
const DAILY_LOAD = {
  // Hour:       0   1  2  3  4  5   6   7   8   9  10  11  12  13  14  15  16  17   18   19  20  21  22  23
  cityWorkday: [ 5,  0, 0, 0, 0, 0,  5, 25, 75, 90, 65, 50, 50, 55, 55, 55, 60, 80,  95,  90, 55, 35, 20, 10],
  cityFriday:  [ 5,  0, 0, 0, 0, 0,  5, 25, 75, 90, 65, 50, 55, 60, 60, 65, 75, 90, 100, 100, 70, 45, 30, 20],
  citySaturday:[15,  5, 0, 0, 0, 0,  0,  5, 15, 25, 35, 45, 50, 55, 55, 55, 55, 55,  55,  50, 40, 30, 25, 20],
  citySunday:  [15,  5, 0, 0, 0, 0,  0,  5, 10, 15, 20, 30, 35, 40, 40, 40, 40, 45,  45,  45, 40, 30, 20, 10],
  roadWorkday: [ 0,  0, 0, 0, 0, 0, 10, 25, 45, 55, 55, 50, 50, 50, 50, 55, 55, 60,  60,  50, 35, 25, 15,  5],
  roadFriday:  [ 0,  0, 0, 0, 0, 0, 10, 25, 45, 55, 55, 55, 55, 60, 65, 70, 80, 90, 100, 100, 80, 55, 30, 15],
  roadSaturday:[ 5,  0, 0, 0, 0, 0, 10, 25, 50, 70, 85, 85, 75, 65, 60, 55, 55, 55,  55,  50, 35, 25, 15,  5],
  roadSunday:  [ 5,  0, 0, 0, 0, 0,  5, 10, 20, 30, 40, 50, 55, 60, 65, 75, 85, 95, 100, 100, 85, 60, 35, 15],
}

const joinWeek = (workday: number[], ...fridayToSunday: number[][]): number[] =>
  [workday, workday, workday, workday, ...fridayToSunday].flat()

const CITY_WEEK = joinWeek(
  DAILY_LOAD.cityWorkday,
  DAILY_LOAD.cityFriday,
  DAILY_LOAD.citySaturday,
  DAILY_LOAD.citySunday,
)
const ROAD_WEEK = joinWeek(
  DAILY_LOAD.roadWorkday,
  DAILY_LOAD.roadFriday,
  DAILY_LOAD.roadSaturday,
  DAILY_LOAD.roadSunday,
)

const TYPICAL_TRAFFIC: Record<TrafficZone, ZoneTraffic> = {
  tbilisi: { peakDelay: { highway: 0.9, main: 1.2, local: 0.5 }, weeklyLoad: CITY_WEEK },
  batumi: { peakDelay: { highway: 0.6, main: 0.8, local: 0.4 }, weeklyLoad: CITY_WEEK },
  kutaisi: { peakDelay: { highway: 0.2, main: 0.5, local: 0.2 }, weeklyLoad: CITY_WEEK },
  rustavi: { peakDelay: { highway: 0.2, main: 0.35, local: 0.15 }, weeklyLoad: CITY_WEEK },
  settlement: { peakDelay: { highway: 0.25, main: 0.2, local: 0.05 }, weeklyLoad: ROAD_WEEK },
  rural: { peakDelay: { highway: 0.15, main: 0.1, local: 0 }, weeklyLoad: ROAD_WEEK },
}

const MS_PER_HOUR = 3_600_000
const HOURS_PER_WEEK = 168
/** The Unix epoch was a Thursday. Georgia is 4 hours ahead of UTC all year. */
const EPOCH_HOUR_OF_WEEK = 3 * 24 + 4

/** The ratio of typical to free-flow travel time at Unix time `timeMs`. It changes smoothly between hours. */
export const getTrafficFactor = (zone: TrafficZone, roadClass: RoadClass, timeMs: number): number => {
  const { peakDelay, weeklyLoad } = TYPICAL_TRAFFIC[zone]
  const hourOfWeek = (timeMs / MS_PER_HOUR + EPOCH_HOUR_OF_WEEK) % HOURS_PER_WEEK
  const hour = Math.floor(hourOfWeek)
  const nextLoad = weeklyLoad[(hour + 1) % HOURS_PER_WEEK]
  const loadPercent = weeklyLoad[hour] + (nextLoad - weeklyLoad[hour]) * (hourOfWeek - hour)
  return 1 + (peakDelay[ROAD_TIERS[roadClass]] * loadPercent) / 100
}
