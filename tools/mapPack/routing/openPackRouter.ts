import type { ByteRangeReader } from '../../../mobile/domain/mapPack/ByteRangeReader'
import { openRoutingGraph, type RoutingGraph } from '../../../mobile/domain/routing/graph/openRoutingGraph'
import { openRouter } from '../../../mobile/domain/routing/openRouter'
import type { Router } from '../../../mobile/domain/routing/Router'
import { ROUTING_FILE_NAMES } from '../../../mobile/domain/routing/routingFormat'
import { openPackFile } from '../packDirectory'

const openRoutingFiles = (packDirectory: string): [base: ByteRangeReader, streetNames: ByteRangeReader] => [
  openPackFile(packDirectory, ROUTING_FILE_NAMES.base),
  openPackFile(packDirectory, ROUTING_FILE_NAMES.streetNames),
]

export const openPackRouter = (packDirectory: string): Router => openRouter(...openRoutingFiles(packDirectory))

export const openPackGraph = (packDirectory: string): RoutingGraph =>
  openRoutingGraph(...openRoutingFiles(packDirectory))
