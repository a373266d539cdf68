import { Directory, Paths } from 'expo-file-system'
import { createDeviceMapPackFiles } from '@/adapters/mapPack/createDeviceMapPackFiles'
import { deviceMapPackTransfer } from '@/adapters/mapPack/deviceMapPackTransfer'
import { mapPackOpeners } from '@/adapters/mapPack/mapPackOpeners'
import MapLibreView from '@/adapters/mapView/MapLibreView'
import type { MapPackDependencies } from '../features/mapPack'

export const createMapPackDependencies = (): MapPackDependencies => ({
  MapView: MapLibreView,
  mapPackFiles: createDeviceMapPackFiles(() => new Directory(Paths.document, 'map-packs')),
  mapPackTransfer: deviceMapPackTransfer,
  mapPackOpeners,
})
