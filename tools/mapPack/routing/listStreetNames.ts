import type { LocalizedName } from '../../../mobile/domain/mapPack/LocalizedName'
import { getRoadEdges } from '../../../mobile/domain/routing/graph/edges'
import { ROAD_CLASSES, type RoadClass } from '../../../mobile/domain/routing/roadClass'
import { openPackGraph } from './openPackRouter'

export interface NamedStreet {
  name: LocalizedName
  /** The most important class of the roads with this name. */
  roadClass: RoadClass
  lengthM: number
}

const compareClasses = (left: RoadClass, right: RoadClass): number =>
  ROAD_CLASSES.indexOf(left) - ROAD_CLASSES.indexOf(right)

/** Every Georgian name that an instruction can carry, by road class and then by descending length. */
export const listStreetNames = (packDirectory: string): NamedStreet[] => {
  const { geometry, profiles, streetNames } = openPackGraph(packDirectory)
  const streets = new Map<string, NamedStreet>()
  for (let road = 0; road < geometry.roadCount; road++) {
    const edges = getRoadEdges(road)
    const name = streetNames?.getName(edges[0])
    const profile = edges.map((edge) => profiles.getProfile(edge)).find(({ isOpen }) => isOpen)
    if (name && profile) {
      const street = streets.get(name.ka) ?? { name, roadClass: profile.roadClass, lengthM: 0 }
      street.lengthM += geometry.traceEdges([edges[0]]).edgeStartsM[1]
      if (compareClasses(profile.roadClass, street.roadClass) < 0) {
        street.roadClass = profile.roadClass
      }
      streets.set(name.ka, street)
    }
  }
  return [...streets.values()].sort(
    (left, right) => compareClasses(left.roadClass, right.roadClass) || right.lengthM - left.lengthM,
  )
}
