import { createStrip, parsePoints, smoothLine } from '../geometry'
import { type SampleOsm, toNameTags } from '../SampleOsm'
import { addBuildings } from './buildings'
import { EMBANKMENT_OFFSET_M, RIVER } from './junctions'
import { createStreets } from './streets'
import { addTrafficRules } from './trafficRules'

const RIVER_HALF_WIDTH_M = 42

const BUILT_UP_AREA =
  '41.8,44.75 41.79,44.82 41.73,44.82 41.7,44.87 41.665,44.85 41.685,44.79 41.703,44.77 41.708,44.73 41.735,44.725 41.745,44.755'

const PARKS: [names: string, corners: string][] = [
  ['ვაკის პარკი|Vake Park|парк Ваке', '41.7113,44.7495 41.7062,44.7488 41.7058,44.7435 41.7115,44.7425'],
  [
    'მთაწმინდის პარკი|Mtatsminda Park|парк Мтацминда',
    '41.6985,44.786 41.696,44.7915 41.6925,44.791 41.691,44.781 41.696,44.777',
  ],
  ['რიყის პარკი|Rike Park|парк Рике', '41.696,44.8088 41.6952,44.8112 41.6925,44.8128 41.6917,44.8108'],
  ['მზიურის პარკი|Mziuri Park|парк Мзиури', '41.7145,44.779 41.7115,44.778 41.7115,44.768 41.7145,44.769'],
]

export const addTbilisi = (osm: SampleOsm): void => {
  const river = smoothLine(RIVER, 80)
  osm.addWay(river, { ...toNameTags('მტკვარი|Mtkvari|Кура'), waterway: 'river' })
  osm.addArea(
    createStrip(river, () => RIVER_HALF_WIDTH_M),
    { natural: 'water' },
  )
  osm.addArea(parsePoints(BUILT_UP_AREA), { landuse: 'residential' })
  for (const [names, corners] of PARKS) {
    osm.addArea(parsePoints(corners), { ...toNameTags(names), leisure: 'park' })
  }

  const streets = createStreets()
  streets.forEach(({ points, tags }) => osm.addWay(points, tags))
  addTrafficRules(osm)
  addBuildings(osm, streets, [
    createStrip(river, () => EMBANKMENT_OFFSET_M),
    ...PARKS.map(([, corners]) => parsePoints(corners)),
  ])
}
