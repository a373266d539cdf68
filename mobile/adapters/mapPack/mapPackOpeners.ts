import type { MapPackDependencies } from '@/runtime/features/mapPack'

const open = (): never => {
  throw new Error('The engine is not linked')
}

export const mapPackOpeners: MapPackDependencies['mapPackOpeners'] = {
  router: { fileNames: { base: 'routing.bin', streetNames: 'road-names.bin' }, open },
  search: { fileNames: { base: 'search.bin', streetNames: 'street-search.bin' }, open },
}
