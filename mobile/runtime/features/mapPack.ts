import type { MapPackFiles } from '@/adapters/mapPack/MapPackFiles'
import type { MapPackTransfer } from '@/adapters/mapPack/MapPackTransfer'
import type { MapViewComponent } from '@/adapters/mapView/MapView'
import type { ByteRangeReader } from '@/domain/mapPack/ByteRangeReader'
import type { PackId } from '@/domain/mapPack/manifest'
import type { MapSearch } from '@/domain/mapSearch/MapSearch'
import type { Router } from '@/domain/routing/Router'
import { subscribeToResume } from '@/stores/deviceStore'
import { createMapPackStore, type MapPackStore } from '@/stores/mapPack/mapPackStore'
import { runInBackground } from '@/utils/logError'
import type { Feature } from '../Feature'

/** Opens a part of the engine that has one file in each pack. */
export interface PackOpener<Part> {
  fileNames: Record<PackId, string>
  open: (baseReader: ByteRangeReader, streetNamesReader: ByteRangeReader | null) => Part
}

export interface MapPackDependencies {
  MapView: MapViewComponent
  mapPackFiles: MapPackFiles
  mapPackTransfer: MapPackTransfer
  mapPackOpeners: { router: PackOpener<Router>; search: PackOpener<MapSearch> }
}

export interface MapPackStores {
  mapPack: MapPackStore
}

export const mapPackFeature: Feature<MapPackStores> = {
  createStores: (dependencies) => ({ mapPack: createMapPackStore(dependencies) }),

  loadStores: async ({ mapPack }) => {
    await mapPack.getState().loadInstallation()
    await mapPack.getState().loadDownload()
  },

  startEffects: ({ dependencies: { clock }, stores: { mapPack, device, trip } }) => {
    const resumeDownload = (): void => {
      const { download, startDownload } = mapPack.getState()
      if (download) {
        runInBackground('Resuming the map download', startDownload(download.target.hasStreetNames))
      }
    }
    runInBackground('Deleting unused map files', mapPack.getState().deleteUnusedFiles())
    resumeDownload()
    subscribeToResume(device, resumeDownload)

    // The first tick comes a minute after startup, so reading every file delays neither Home nor the map.
    clock.subscribeToTicks(() => {
      if (device.getState().isForeground && !trip.getState().trip) {
        runInBackground('Verifying the map files', mapPack.getState().verifyFilesIfDue())
      }
    })
  },
}
