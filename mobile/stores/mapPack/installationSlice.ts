import { createStoredValue } from '@/database/storedValue'
import { MAP_PACK_FORMAT_VERSION } from '@/domain/mapPack/compatibility'
import { installationSchema, listInstallationFiles, type MapInstallation } from '@/domain/mapPack/installation'
import { MapPackError } from '@/domain/mapPack/MapPackError'
import type { StoreDependencies } from '@/runtime/dependencies'
import { logError } from '@/utils/logError'
import type { MapPackStore } from './mapPackStore'
import { openInstallation, type OpenInstallation } from './openInstallation'

export type MapPackStatus = 'missing' | 'ready' | 'damaged'

/** The getters reject with MapPackError without a usable pack. An update closes what they returned, so call them for each use. */
export interface InstallationSlice extends Omit<OpenInstallation, 'closeFiles'> {
  status: MapPackStatus
  installed: MapInstallation | null
  hasStreetNames: boolean
  loadInstallation(): Promise<void>
  /** The files of `installation` must be whole. */
  replaceInstallation(installation: MapInstallation | null): Promise<void>
  /** Logs an error of the router or the search. A MapPackError marks the pack as damaged. */
  reportFailure(error: unknown): void
}

export const createInstallationSlice = (
  dependencies: StoreDependencies,
  { setState, getState }: MapPackStore,
): InstallationSlice => {
  const { preferenceStorage, mapPackFiles } = dependencies
  const storedInstallation = createStoredValue(preferenceStorage, 'mapPack.installation', installationSchema.nullable())
  let opened = openInstallation(dependencies, null)

  const activateInstallation = (installed: MapInstallation | null, status: MapPackStatus): void => {
    opened.closeFiles()
    opened = openInstallation(dependencies, status === 'ready' ? installed : null)
    setState({ installed, status, hasStreetNames: installed?.hasStreetNames ?? false })
  }

  const openPart = <Part>(getPart: (source: OpenInstallation) => Promise<Part>): Promise<Part> => {
    const source = opened
    return getPart(source).catch((error: unknown) => {
      // An update may have replaced the files meanwhile, and the failure says nothing about the new ones.
      if (source === opened) {
        getState().reportFailure(error)
      }
      throw error
    })
  }

  return {
    status: 'missing',
    installed: null,
    hasStreetNames: false,

    loadInstallation: async () => {
      const installed = await storedInstallation.readValue()
      if (!installed) {
        return
      }
      const files = listInstallationFiles(installed)
      const fileSizes = await mapPackFiles.listFileSizes()
      // A phone that was restored from a backup has the record but none of the files.
      if (files.some(({ storedName }) => fileSizes.has(storedName))) {
        const isUsable =
          installed.manifest.formatVersion === MAP_PACK_FORMAT_VERSION &&
          files.every(({ storedName, sizeBytes }) => (fileSizes.get(storedName) ?? 0) === sizeBytes)
        activateInstallation(installed, isUsable ? 'ready' : 'damaged')
      }
    },

    replaceInstallation: async (installation) => {
      if (installation) {
        await storedInstallation.writeValue(installation)
        activateInstallation(installation, 'ready')
      } else {
        // Removal must work on a full disk, and a record without files loads as `missing`.
        await storedInstallation.writeValue(null).catch((error) => logError('Clearing the map installation', error))
        activateInstallation(null, 'missing')
      }
    },

    getRouter: () => openPart((source) => source.getRouter()),
    getSearch: () => openPart((source) => source.getSearch()),
    getFileReader: (fileName) => openPart((source) => source.getFileReader(fileName)),

    reportFailure: (error) => {
      if (getState().status === 'ready') {
        logError('Reading the map pack', error)
        if (error instanceof MapPackError) {
          activateInstallation(getState().installed, 'damaged')
        }
      }
    },
  }
}
