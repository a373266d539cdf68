import type { OsmTags } from '../../mapPack/osm/OsmElement'
import { parsePoint, parsePoints, smoothLine } from './geometry'
import { type SampleOsm, toNameTags } from './SampleOsm'
import { JUNCTIONS } from './tbilisi/junctions'
import { TOWN_POINTS } from './towns'

const POINT_SPACING_M = 250
const RAMP_POINT_SPACING_M = POINT_SPACING_M / 8

export const HIGHWAY_POINTS = {
  ...TOWN_POINTS,
  ...JUNCTIONS,
  motorwayStart: parsePoint('41.796,44.771'),
  natakhtari: parsePoint('41.915,44.725'),
  igoeti: parsePoint('41.99,44.413'),
  khurvaleti: parsePoint('42.012,44.3'),
  goriExit: parsePoint('42.018,44.125'),
  goriJunction: parsePoint('42.014,44.117'),
  samtrediaExit: parsePoint('42.166,42.36'),
  grigoleti: parsePoint('42.04,41.76'),
  batumiPort: parsePoint('41.644,41.655'),
}

const S1 = { highway: 'motorway', oneway: 'no', ref: 'ს 1', maxspeed: '110' }
const S2 = { highway: 'trunk', ref: 'ს 2' }
const RAMP = { highway: 'motorway_link', oneway: 'yes' }

const HIGHWAYS: [tags: OsmTags, points: string][] = [
  [RAMP, 'dighomi 41.7915,44.7712 motorwayStart'],
  [RAMP, 'motorwayStart 41.793,44.7688 dighomi'],
  [S1, 'motorwayStart 41.815,44.768 41.83,44.735 Mtskheta 41.88,44.722 natakhtari 41.94,44.58 igoeti khurvaleti'],
  [S1, 'khurvaleti 42.016,44.2 goriExit 42.019,44.1'],
  [{ ...S1, bridge: 'yes' }, '42.019,44.1 42.0195,44.092'],
  [S1, '42.0195,44.092 42.045,43.95 42.035,43.75 Khashuri 42.025,43.55 42.047,43.505 42.05,43.495'],
  [{ ...S1, tunnel: 'yes' }, '42.05,43.495 42.056,43.475'],
  [S1, '42.056,43.475 42.105,43.35 42.09,43.17 Zestaponi 42.19,42.86 42.215,42.72 42.19,42.48 samtrediaExit'],
  [S1, 'samtrediaExit 42.1635,42.349 Samtredia'],
  [
    { highway: 'trunk', ref: 'ს 1' },
    'Samtredia 42.205,42.2 Senaki 42.32,41.9 Zugdidi 42.63,41.735 42.73,41.48 42.87,41.17 42.99,41.07 Sokhumi 43.11,40.82 43.12,40.62 43.33,40.26',
  ],
  [RAMP, 'goriExit 42.0195,44.121 42.0205,44.118 42.019,44.1165 goriJunction'],
  [RAMP, 'goriJunction 42.0165,44.12 goriExit'],
  [{ highway: 'primary' }, 'goriJunction Gori'],
  [{ highway: 'trunk', ref: 'ს 10' }, 'Gori 42.03,44.107 42.13,44.04 Tskhinvali'],
  [{ highway: 'primary' }, '42.19,42.86 42.24,42.78 Kutaisi 42.24,42.6 42.19,42.48'],
  [RAMP, 'samtrediaExit 42.1665,42.3565 42.1655,42.354 42.162,42.3545 42.155,42.35'],
  [RAMP, '42.155,42.35 42.1615,42.357 samtrediaExit'],
  [{ highway: 'trunk', ref: 'ს 12' }, '42.155,42.35 42.1,42.22 Lanchkhuti 42.05,41.83 grigoleti'],
  [S2, 'grigoleti 42.0405,41.755 42.08,41.715 Poti 42.21,41.8 Senaki'],
  [S2, 'grigoleti 42.038,41.7555 41.99,41.775 41.9,41.785 Kobuleti 41.72,41.74 41.67,41.695 batumiPort'],
  [S2, 'batumiPort 41.615,41.61 41.57,41.572 Sarpi'],
  [{ highway: 'secondary', ...toNameTags('გოგებაშვილის ქუჩა') }, 'batumiPort 41.648,41.652 41.649,41.644 Batumi'],
  [
    { highway: 'trunk', ref: 'ს 3' },
    'natakhtari 42,44.745 42.16,44.7 Pasanauri 42.43,44.53 Gudauri 42.5043,44.4538 42.56,44.51 42.6,44.58 Stepantsminda',
  ],
  [{ highway: 'trunk', ref: 'ს 4' }, 'ortachala 41.64,44.89 41.58,44.95 Rustavi'],
  [
    { highway: 'trunk', ref: 'ს 5' },
    'isani 41.69,44.95 41.73,45.15 Sagarejo 41.66,45.68 41.72,45.86 41.67,46.08 Lagodekhi',
  ],
  [{ highway: 'trunk', ref: 'ს 6' }, '41.64,44.89 41.58,44.79 Marneuli'],
  [{ highway: 'trunk', ref: 'ს 8' }, 'Khashuri 41.93,43.49 Borjomi 41.74,43.18 Akhaltsikhe'],
  [{ highway: 'trunk', ref: 'ს 11' }, 'Akhaltsikhe 41.57,43.24 41.48,43.3 Akhalkalaki'],
  [{ highway: 'primary' }, '41.72,45.86 Gurjaani 41.85,45.63 Telavi'],
  [{ highway: 'secondary' }, '41.66,45.68 41.62,45.83 Sighnaghi'],
  [{ highway: 'secondary', ref: 'შ 2', maxspeed: '40' }, '42.1,42.22 42.01,42.2 Ozurgeti Kobuleti'],
  [{ highway: 'primary', ref: 'შ 7' }, 'Zugdidi 42.7,42.07 42.92,42.11 43.01,42.33 43.04,42.58 Mestia'],
  [{ highway: 'primary', ref: 'შ 17' }, 'Kutaisi 42.35,42.99 42.42,43.06 Ambrolauri'],
  [{ highway: 'primary', ref: 'შ 1' }, '41.615,41.61 41.55,41.73 41.6,41.94 41.645,42.31'],
  [{ highway: 'primary', ref: 'შ 1', surface: 'gravel' }, '41.645,42.31 41.6333,42.5167 41.68,42.7 Akhaltsikhe'],
  [{ highway: 'secondary' }, 'Telavi 42,45.44 42.09,45.43'],
  [
    { highway: 'secondary', surface: 'dirt', '4wd_only': 'yes', seasonal: 'summer' },
    '42.09,45.43 42.2,45.47 42.2781,45.5086 42.31,45.6 Omalo',
  ],
]

export const addHighways = (osm: SampleOsm): void => {
  for (const [tags, points] of HIGHWAYS) {
    const spacingM = tags.highway === RAMP.highway ? RAMP_POINT_SPACING_M : POINT_SPACING_M
    osm.addWay(smoothLine(parsePoints(points, HIGHWAY_POINTS), spacingM), tags)
  }
}
