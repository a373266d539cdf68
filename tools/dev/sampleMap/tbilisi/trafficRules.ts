import type { OsmMember } from '../../../mapPack/osm/OsmElement'
import type { SampleOsm } from '../SampleOsm'
import { JUNCTIONS } from './junctions'

/** One via-node restriction, one via-way restriction and one barrier. `osm` must already have the streets. */
export const addTrafficRules = (osm: SampleOsm): void => {
  const createWayMember = (role: string, ...junctions: string[]): OsmMember => ({
    type: 'way',
    role,
    ref: osm.getWayId(junctions.map((junction) => JUNCTIONS[junction])),
  })

  osm.addRelation(
    [
      createWayMember('from', 'varaziskhevi', 'university'),
      { type: 'node', role: 'via', ref: osm.addNode(JUNCTIONS.university) },
      createWayMember('to', 'university', 'philharmonia'),
    ],
    { type: 'restriction', restriction: 'no_left_turn' },
  )
  osm.addRelation(
    [
      createWayMember('from', 'firstGapNorth', 'secondGapNorth'),
      createWayMember('via', 'secondGapNorth', 'secondGapSouth'),
      createWayMember('to', 'secondGapSouth', 'firstGapSouth'),
    ],
    { type: 'restriction', restriction: 'no_u_turn' },
  )
  osm.addNode(JUNCTIONS.asatianiBollard, { barrier: 'bollard' })
}
