import type { Sections } from '../../../mobile/domain/mapPack/sectionFormat'
import { EDGE_FLAGS, type EdgeProfile } from '../../../mobile/domain/routing/graph/EdgeProfiles'
import { ROAD_CLASSES } from '../../../mobile/domain/routing/roadClass'
import type { PROFILE_LAYOUT } from '../../../mobile/domain/routing/routingFormat'
import { TRAFFIC_ZONES } from '../../../mobile/domain/routing/typicalTraffic'
import { Interner } from '../Interner'
import { getCostPerM } from './profiles/costs'
import type { EdgeTraits } from './profiles/getEdgeTraits'
import { toUint16Indexes } from './toUint16Indexes'
import type { TurnGraph } from './turns/buildTurnGraph'

const createProfile = (traits: EdgeTraits, isOpen: boolean): EdgeProfile => ({
  ...traits,
  isOpen,
  costPerM: getCostPerM(traits),
})

const encodeFlags = (profile: EdgeProfile): number =>
  EDGE_FLAGS.reduce((bits, flag, bitIndex) => (profile[flag] ? bits | (1 << bitIndex) : bits), 0)

export const encodeProfiles = ({ edgeTraits, isConnected }: TurnGraph): Sections<typeof PROFILE_LAYOUT> => {
  const distinctTraits = new Interner<EdgeTraits | null>()
  const indexes = edgeTraits.map((traits, edge) => distinctTraits.intern(isConnected[edge] ? traits : null))
  // Only `isOpen` is read of a closed edge, so all of them share one profile whose other values are arbitrary.
  const closedProfile = createProfile(edgeTraits[0], false)
  const profiles = distinctTraits.values.map((traits) => (traits ? createProfile(traits, true) : closedProfile))
  return {
    edgeProfileIndexes: toUint16Indexes('edgeProfileIndexes', indexes),
    profileRoadClasses: Uint8Array.from(profiles, ({ roadClass }) => ROAD_CLASSES.indexOf(roadClass)),
    profileTrafficZones: Uint8Array.from(profiles, ({ trafficZone }) => TRAFFIC_ZONES.indexOf(trafficZone)),
    profileFlags: Uint16Array.from(profiles, encodeFlags),
    profileLimitsKmh: Uint8Array.from(profiles, ({ limitKmh }) => limitKmh),
    profileSpeedsKmh: Uint8Array.from(profiles, ({ speedKmh }) => speedKmh),
    profileCostsPerM: Float64Array.from(profiles, ({ costPerM }) => costPerM),
  }
}
