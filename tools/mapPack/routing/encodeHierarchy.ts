import type { Sections } from '../../../mobile/domain/mapPack/sectionFormat'
import { encodeArc, getArcEncoding } from '../../../mobile/domain/routing/graph/arcEncoding'
import type { HIERARCHY_LAYOUT } from '../../../mobile/domain/routing/routingFormat'
import { GrowableArray } from '../GrowableArray'
import type { ContractionGraph } from './contraction/ContractionGraph'
import type { TurnGraph } from './turns/buildTurnGraph'

export const encodeHierarchy = (
  { network, vertexEdges }: TurnGraph,
  { outgoing, incoming }: ContractionGraph,
): Sections<typeof HIERARCHY_LAYOUT> => {
  const encoding = getArcEncoding(vertexEdges.length)
  const offsets = new GrowableArray(Uint32Array)
  const words = new GrowableArray(Int32Array)
  offsets.push(0)
  for (const vertex of vertexEdges.keys()) {
    for (const { starts, ends, neighbors, costs, payloads } of [outgoing, incoming]) {
      for (let arc = starts[vertex]; arc < ends[vertex]; arc++) {
        encodeArc(encoding, neighbors[arc], costs[arc], payloads[arc]).forEach((word) => words.push(word))
      }
      offsets.push(words.length)
    }
  }
  return {
    arcListOffsets: offsets.getView(),
    arcWords: words.getView(),
    copiedEdges: vertexEdges.subarray(network.edgeCount),
  }
}
