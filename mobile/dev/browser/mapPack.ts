import { deviceMapPackTransfer } from '@/adapters/mapPack/deviceMapPackTransfer'
import { mapPackOpeners } from '@/adapters/mapPack/mapPackOpeners'
import type { MapPackDependencies } from '@/runtime/features/mapPack'
import { browserMapPackFiles } from '../standIns/browserMapPackFiles'
import BrowserMapView from '../standIns/mapView/BrowserMapView'

export const createBrowserMapPackDependencies = (): MapPackDependencies => ({
  MapView: BrowserMapView,
  mapPackFiles: browserMapPackFiles,
  mapPackTransfer: deviceMapPackTransfer,
  mapPackOpeners,
})
