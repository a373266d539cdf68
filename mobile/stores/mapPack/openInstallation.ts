import type { OpenPackFile } from '@/adapters/mapPack/MapPackFiles'
import type { ByteRangeReader } from '@/domain/mapPack/ByteRangeReader'
import { listInstallationFiles, type MapInstallation } from '@/domain/mapPack/installation'
import { MapPackError } from '@/domain/mapPack/MapPackError'
import type { MapSearch } from '@/domain/mapSearch/MapSearch'
import type { Router } from '@/domain/routing/Router'
import type { StoreDependencies } from '@/runtime/dependencies'
import type { PackOpener } from '@/runtime/features/mapPack'
import { cacheSuccess } from '@/utils/cacheSuccess'

/** Each part opens on its first use. */
export interface OpenInstallation {
  getRouter(): Promise<Router>
  getSearch(): Promise<MapSearch>
  /** Null when the installed packs have no file of that name. */
  getFileReader(fileName: string): Promise<ByteRangeReader | null>
  closeFiles(): void
}

export const openInstallation = (
  { mapPackFiles, mapPackOpeners }: StoreDependencies,
  installation: MapInstallation | null,
): OpenInstallation => {
  const openFiles: OpenPackFile[] = []
  let isClosed = false

  const openFile = async (storedName: string): Promise<ByteRangeReader> => {
    const file = await mapPackFiles.openFile(storedName).catch((error: unknown) => {
      throw new MapPackError('truncated', `Cannot open ${storedName}: ${String(error)}`)
    })
    if (isClosed) {
      file.close()
      throw new Error(`${storedName} was replaced or removed while it was opening`)
    }
    openFiles.push(file)
    return file
  }

  const readerGetters = new Map(
    listInstallationFiles(installation).map(({ name, storedName }) => [name, cacheSuccess(() => openFile(storedName))]),
  )
  const getFileReader = async (fileName: string): Promise<ByteRangeReader | null> =>
    readerGetters.get(fileName)?.() ?? null

  const openPart = async <Part>({ fileNames, open }: PackOpener<Part>): Promise<Part> => {
    const baseReader = await getFileReader(fileNames.base)
    if (!baseReader) {
      throw new MapPackError('truncated', `${fileNames.base} is not installed`)
    }
    return open(baseReader, await getFileReader(fileNames.streetNames))
  }

  return {
    getRouter: cacheSuccess(() => openPart(mapPackOpeners.router)),
    getSearch: cacheSuccess(() => openPart(mapPackOpeners.search)),
    getFileReader,
    closeFiles: () => {
      isClosed = true
      openFiles.forEach((file) => file.close())
    },
  }
}
