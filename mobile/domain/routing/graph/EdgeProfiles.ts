import { readSections, type SectionFile } from '../../mapPack/openSectionFile'
import type { Sections } from '../../mapPack/sectionFormat'
import { ROAD_CLASSES, type RoadClass } from '../roadClass'
import { PROFILE_LAYOUT } from '../routingFormat'
import { TRAFFIC_ZONES, type TrafficZone } from '../typicalTraffic'

/** In the order of their bits. An edge `isOpen` when cars may use it and it is connected to the national network. */
export const EDGE_FLAGS = [
  'isOpen',
  'isOneWay',
  'isLink',
  'isBridge',
  'isTunnel',
  'isUnpaved',
  'isFourWheelDrive',
  'isSeasonal',
  'isDefaultLimit',
] as const

export type EdgeFlag = (typeof EDGE_FLAGS)[number]

type EdgeFlags = Record<EdgeFlag, boolean>

/** The attributes of an edge. The whole country has a few thousand distinct profiles. */
export interface EdgeProfile extends EdgeFlags {
  roadClass: RoadClass
  trafficZone: TrafficZone
  limitKmh: number
  /** On an empty road. */
  speedKmh: number
  costPerM: number
}

export class EdgeProfiles {
  private readonly sections: Sections<typeof PROFILE_LAYOUT>
  private readonly decodedProfiles: (EdgeProfile | undefined)[]

  constructor(file: SectionFile<typeof PROFILE_LAYOUT>) {
    this.sections = readSections(file, PROFILE_LAYOUT)
    this.decodedProfiles = new Array(this.sections.profileFlags.length)
  }

  /** Edges with equal attributes give the same object. */
  getProfile(edge: number): EdgeProfile {
    const profileIndex = this.sections.edgeProfileIndexes[edge]
    return (this.decodedProfiles[profileIndex] ??= this.decodeProfile(profileIndex))
  }

  private decodeProfile(profileIndex: number): EdgeProfile {
    const { sections } = this
    const flagBits = sections.profileFlags[profileIndex]
    const flagEntries = EDGE_FLAGS.map((flag, bitIndex) => [flag, (flagBits & (1 << bitIndex)) !== 0])
    return {
      roadClass: ROAD_CLASSES[sections.profileRoadClasses[profileIndex]],
      trafficZone: TRAFFIC_ZONES[sections.profileTrafficZones[profileIndex]],
      limitKmh: sections.profileLimitsKmh[profileIndex],
      speedKmh: sections.profileSpeedsKmh[profileIndex],
      costPerM: sections.profileCostsPerM[profileIndex],
      ...(Object.fromEntries(flagEntries) as EdgeFlags),
    }
  }
}
