import { createStrip, parsePoint, parsePoints, smoothLine } from './geometry'
import { type SampleOsm, toNameTags } from './SampleOsm'

export type Summit = [names: string, point: string, elevationM: number]

export const PEAKS: Summit[] = [
  ['შხარა|Shkhara|Шхара', '42.9998,43.1122', 5193],
  ['მყინვარწვერი|Mount Kazbek|Казбек', '42.6969,44.5181', 5054],
  ['უშბა|Ushba|Ушба', '43.1247,42.659', 4710],
  ['ტებულო|Tebulo|Тебуло', '42.5733,45.3153', 4493],
  ['დომბაი-ულგენი|Dombai-Ulgen|Домбай-Ульген', '43.2436,41.7261', 4046],
  ['ხალაწა|Khalatsa|Халаца', '42.5958,43.8306', 3938],
  ['დიდი აბული|Didi Abuli|Большой Абул', '41.4381,43.6461', 3300],
  ['აგეფსთა|Agepsta|Агепста', '43.5486,40.4794', 3257],
  ['მეფისწყარო|Mepistskaro|Меписцкаро', '41.8311,42.6636', 2850],
]

const RIVERS: [names: string, points: string][] = [
  [
    'მტკვარი|Mtkvari|Кура',
    '41.33,43.22 41.58,43.25 41.68,43.13 41.83,43.38 41.98,43.62 42.01,43.9 41.97,44.1 41.91,44.42 41.835,44.7 41.825,44.785 41.76,44.7785',
  ],
  ['მტკვარი|Mtkvari|Кура', '41.675,44.838 41.64,44.92 41.55,44.99 41.45,45.06 41.36,45.11'],
  [
    'რიონი|Rioni|Риони',
    '42.7,43.55 42.58,43.42 42.53,43.15 42.55,42.85 42.4,42.72 42.27,42.695 42.16,42.62 42.11,42.33 42.2,42.02 42.19,41.64',
  ],
  [
    'ენგური|Enguri|Ингури',
    '42.92,43 43.03,42.6 43.03,42.3 42.92,42.08 42.68,42.02 42.57,41.85 42.46,41.72 42.39,41.555',
  ],
  ['ალაზანი|Alazani|Алазани', '42.25,45.31 42.05,45.36 41.93,45.65 41.76,45.95 41.65,46.15'],
  ['არაგვი|Aragvi|Арагви', '42.43,44.51 42.36,44.7 42.16,44.73 42,44.765 41.84,44.728 41.835,44.7'],
]

const FORESTS: [axis: string, halfWidthM: number][] = [
  ['43.42,40.25 43.22,41 43,41.7 42.8,42.3 42.65,43 42.45,43.7', 17_000],
  ['41.62,41.8 41.76,42.25 41.9,42.8 41.9,43.3 41.83,43.9 41.76,44.6', 13_000],
  ['42.25,44.45 42.18,45 42.15,45.5 41.99,45.95 41.87,46.35', 11_000],
  ['42,44.9 41.87,45.25 41.75,45.7', 7000],
]

/** Tapers towards both ends, with an uneven edge. */
const getForestWidthRatio = (index: number, pointCount: number): number =>
  Math.sqrt(Math.sin((Math.PI * (index + 0.5)) / pointCount)) *
  (0.8 + 0.2 * Math.sin(index / 7) + 0.1 * Math.sin(index / 2.3))

export const addLandscape = (osm: SampleOsm): void => {
  for (const [names, point, elevationM] of PEAKS) {
    osm.addNode(parsePoint(point), { ...toNameTags(names), natural: 'peak', ele: String(elevationM) })
  }
  for (const [names, points] of RIVERS) {
    osm.addWay(smoothLine(parsePoints(points), 500), { ...toNameTags(names), waterway: 'river' })
  }
  for (const [axis, halfWidthM] of FORESTS) {
    const points = smoothLine(parsePoints(axis), 1000)
    osm.addArea(
      createStrip(points, (index) => halfWidthM * getForestWidthRatio(index, points.length)),
      { natural: 'wood' },
    )
  }
}
