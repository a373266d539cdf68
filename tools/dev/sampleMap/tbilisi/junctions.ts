import type { LatLon } from '../../../../mobile/domain/geo/LatLon'
import { offsetLine, parsePoint } from '../geometry'

export const EMBANKMENT_OFFSET_M = 75

/** The Mtkvari, downstream. */
const RIVER_POINTS = {
  didube: '41.76,44.7785',
  vakhushti: '41.731,44.7825',
  tamar: '41.7165,44.7872',
  galaktioni: '41.7078,44.7938',
  dryBridge: '41.7012,44.803',
  baratashvili: '41.6965,44.8072',
  metekhi: '41.6903,44.8102',
  aragveli: '41.6855,44.8225',
  ortachala: '41.675,44.838',
}

const STREET_POINTS = {
  freedomSquare: '41.6934,44.8015',
  parliament: '41.697,44.7988',
  opera: '41.701,44.7955',
  rustaveli: '41.704,44.79',
  philharmonia: '41.7078,44.7842',
  heroesSquare: '41.7135,44.7825',
  sportsPalace: '41.7205,44.7765',
  kazbegi: '41.7245,44.7725',
  vazha: '41.727,44.771',
  gagarin: '41.733,44.769',
  dighomi: '41.79,44.7695',
  university: '41.7087,44.779',
  varaziskhevi: '41.7111,44.78075',
  vakePark: '41.7118,44.749',
  kazbegiWest: '41.722,44.7475',
  vazhaWest: '41.7248,44.7468',
  firstGapNorth: '41.7221,44.741',
  firstGapSouth: '41.72195,44.741',
  secondGapNorth: '41.7221,44.738',
  secondGapSouth: '41.72195,44.738',
  sololaki: '41.6905,44.7955',
  asatianiBollard: '41.6895,44.801',
  marjanishvili: '41.7095,44.797',
  tamarAvenue: '41.7182,44.7915',
  saarbrucken: '41.7028,44.805',
  station: '41.721,44.7985',
  avlabari: '41.6925,44.8155',
  isani: '41.687,44.84',
}

export const RIVER = Object.values(RIVER_POINTS).map(parsePoint)
export const RIGHT_BANK = offsetLine(RIVER, () => EMBANKMENT_OFFSET_M)
export const LEFT_BANK = offsetLine(RIVER, () => -EMBANKMENT_OFFSET_M)

/** A river point's name is its junction on the right bank. With the suffix `Left` it is the one on the left bank. */
export const JUNCTIONS: Record<string, LatLon> = Object.fromEntries([
  ...Object.entries(STREET_POINTS).map(([name, point]) => [name, parsePoint(point)]),
  ...Object.keys(RIVER_POINTS).flatMap((name, index) => [
    [name, RIGHT_BANK[index]],
    [`${name}Left`, LEFT_BANK[index]],
  ]),
])
