import { openMapSearch } from '@/domain/mapSearch/openMapSearch'
import { SEARCH_FILE_NAMES } from '@/domain/mapSearch/searchFormat'
import { openRouter } from '@/domain/routing/openRouter'
import { ROUTING_FILE_NAMES } from '@/domain/routing/routingFormat'
import type { MapPackDependencies } from '@/runtime/features/mapPack'

export const mapPackOpeners: MapPackDependencies['mapPackOpeners'] = {
  router: { fileNames: ROUTING_FILE_NAMES, open: openRouter },
  search: { fileNames: SEARCH_FILE_NAMES, open: openMapSearch },
}
