import { parsePoint, parsePoints, smoothLine } from './geometry'
import { HIGHWAY_POINTS } from './highways'
import type { Summit } from './landscape'
import { type SampleOsm, toNameTags } from './SampleOsm'
import { JUNCTIONS } from './tbilisi/junctions'

const RAILWAY_POINT_SPACING_M = 250

export const PASSES: Summit[] = [
  ['ჯვრის უღელტეხილი|Jvari Pass|Крестовый перевал', '42.5043,44.4538', 2379],
  ['აბანოს უღელტეხილი|Abano Pass|перевал Абано', '42.2781,45.5086', 2826],
  ['გოდერძის უღელტეხილი|Goderdzi Pass|Годердзский перевал', '41.6333,42.5167', 2025],
  ['რიკოთის უღელტეხილი|Rikoti Pass|Рикотский перевал', '42.047,43.505', 996],
]

export const addHazards = (osm: SampleOsm): void => {
  for (const [names, point, elevationM] of PASSES) {
    osm.addNode(parsePoint(point), { ...toNameTags(names), mountain_pass: 'yes', ele: String(elevationM) })
  }
  osm.addNode(JUNCTIONS.opera, { highway: 'speed_camera', maxspeed: '60' })
  osm.addNode(parsePoint('42.045,43.95'), { highway: 'speed_camera', maxspeed: '110', direction: 'forward' })
  osm.addRelation(
    [
      { type: 'node', role: 'from', ref: osm.addNode(HIGHWAY_POINTS.igoeti) },
      { type: 'node', role: 'to', ref: osm.addNode(HIGHWAY_POINTS.khurvaleti) },
    ],
    { type: 'enforcement', enforcement: 'average_speed', maxspeed: '110' },
  )
  osm.addWay(smoothLine(parsePoints('42.03,41.83 41.95,41.8 41.9,41.785 41.85,41.774'), RAILWAY_POINT_SPACING_M), {
    railway: 'rail',
  })
  osm.addNode(parsePoint('41.9,41.785'), { railway: 'level_crossing' })
  osm.addNode(parsePoint('41.649,41.644'), { traffic_calming: 'bump' })
  osm.addNode(JUNCTIONS.saarbrucken, { traffic_calming: 'bump' })
}
