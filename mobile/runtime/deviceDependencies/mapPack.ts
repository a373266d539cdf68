import { deviceMapPackFiles } from '@/adapters/mapPack/deviceMapPackFiles'
import { deviceMapPackTransfer } from '@/adapters/mapPack/deviceMapPackTransfer'
import { mapPackOpeners } from '@/adapters/mapPack/mapPackOpeners'
import MapLibreView from '@/adapters/mapView/MapLibreView'
import type { MapPackDependencies } from '../features/mapPack'

export const createMapPackDependencies = (): MapPackDependencies => ({
  MapView: MapLibreView,
  mapPackFiles: deviceMapPackFiles,
  mapPackTransfer: deviceMapPackTransfer,
  mapPackOpeners,
})
