import { Polygon } from '../../geo/Polygon'
import type { ByteRangeReader } from '../../mapPack/ByteRangeReader'
import { assertSameBuild } from '../../mapPack/compatibility'
import { openSectionFile } from '../../mapPack/openSectionFile'
import { ROAD_NAME_LAYOUT, ROUTING_LAYOUT } from '../routingFormat'
import type { Territory } from '../territory'
import { EdgeAnnotations } from './EdgeAnnotations'
import { EdgeProfiles } from './EdgeProfiles'
import { Hierarchy } from './Hierarchy'
import { PathFinder } from './PathFinder'
import { RoadGeometry } from './RoadGeometry'
import { RoadNames } from './RoadNames'

export interface RoutingGraph {
  territory: Territory
  geometry: RoadGeometry
  profiles: EdgeProfiles
  pathFinder: PathFinder
  annotations: EdgeAnnotations
  roadNumbers: RoadNames
  streetNames: RoadNames | null
}

const openStreetNames = (reader: ByteRangeReader, baseBuildId: string): RoadNames => {
  const file = openSectionFile(reader, ROAD_NAME_LAYOUT)
  assertSameBuild(baseBuildId, file.buildId)
  return new RoadNames(file)
}

export const openRoutingGraph = (
  baseReader: ByteRangeReader,
  streetNamesReader: ByteRangeReader | null,
): RoutingGraph => {
  const file = openSectionFile(baseReader, ROUTING_LAYOUT)
  const streetNames = streetNamesReader && openStreetNames(streetNamesReader, file.buildId)
  const geometry = new RoadGeometry(file)
  const profiles = new EdgeProfiles(file)
  return {
    territory: {
      country: Polygon.fromArrays(file.readSection('countrySegments'), file.readSection('countryIndex')),
      occupied: Polygon.fromArrays(file.readSection('occupiedSegments'), file.readSection('occupiedIndex')),
    },
    geometry,
    profiles,
    pathFinder: new PathFinder(new Hierarchy(file), geometry, profiles),
    annotations: new EdgeAnnotations(file),
    roadNumbers: new RoadNames(file),
    streetNames,
  }
}
