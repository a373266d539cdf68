import { writeFile } from 'node:fs/promises'
import path from 'node:path'
import { createMemoryReader } from '../../../mobile/domain/mapPack/ByteRangeReader'
import { PACK_IDS, type PackId } from '../../../mobile/domain/mapPack/manifest'
import { openSectionFile } from '../../../mobile/domain/mapPack/openSectionFile'
import { RoadGeometry } from '../../../mobile/domain/routing/graph/RoadGeometry'
import {
  ROAD_GEOMETRY_LAYOUT,
  ROAD_NAME_LAYOUT,
  ROUTING_FILE_NAMES,
  ROUTING_LAYOUT,
} from '../../../mobile/domain/routing/routingFormat'
import type { BuildContext, BuildStep } from '../BuildStep'
import { encodeSectionFile } from '../encodeSectionFile'
import { encodeAnnotations } from './annotations/encodeAnnotations'
import { contractGraph } from './contraction/contractGraph'
import { encodeHierarchy } from './encodeHierarchy'
import { encodeProfiles } from './encodeProfiles'
import { encodeRoadGeometry } from './encodeRoadGeometry'
import { encodeRoadNames } from './encodeRoadNames'
import { buildTurnGraph } from './turns/buildTurnGraph'

export const encodeRoutingFiles = (context: Omit<BuildContext, 'outputDirectory'>): Record<PackId, Uint8Array> => {
  const { buildId, osm, getElevationM, reportProgress } = context
  const { territory } = context.boundaries

  reportProgress('Routing: building the road graph')
  const graph = buildTurnGraph(osm, territory)
  const { roads } = graph.network

  reportProgress(`Routing: matching hazards to ${roads.length} roads`)
  const geometrySections = encodeRoadGeometry(osm, roads)
  // Hazards are matched on the encoded geometry, so that their offsets agree with those that the phone measures.
  const geometryReader = createMemoryReader(encodeSectionFile(buildId, ROAD_GEOMETRY_LAYOUT, geometrySections))
  const geometry = new RoadGeometry(openSectionFile(geometryReader, ROAD_GEOMETRY_LAYOUT))
  const annotationSections = encodeAnnotations(osm, graph, geometry, getElevationM)

  reportProgress(`Routing: contracting ${graph.arcs.sources.length} turns`)
  const contractedGraph = contractGraph(graph.arcs, (percent) => reportProgress(`Routing: ${percent}% contracted`))

  return {
    base: encodeSectionFile(buildId, ROUTING_LAYOUT, {
      ...geometrySections,
      ...encodeProfiles(graph),
      ...encodeHierarchy(graph, contractedGraph),
      ...annotationSections,
      ...encodeRoadNames(roads.map(({ way }) => way.roadNumber)),
      countrySegments: territory.country.segments,
      countryIndex: territory.country.indexBytes,
      occupiedSegments: territory.occupied.segments,
      occupiedIndex: territory.occupied.indexBytes,
    }),
    streetNames: encodeSectionFile(buildId, ROAD_NAME_LAYOUT, encodeRoadNames(roads.map(({ way }) => way.streetName))),
  }
}

export const buildRouting: BuildStep = async (context) => {
  const files = encodeRoutingFiles(context)
  for (const packId of PACK_IDS) {
    await writeFile(path.join(context.outputDirectory, ROUTING_FILE_NAMES[packId]), files[packId])
  }
  return { base: [ROUTING_FILE_NAMES.base], streetNames: [ROUTING_FILE_NAMES.streetNames] }
}
