import { createStoredValue } from '@/database/storedValue'
import { listChunks } from '@/domain/mapPack/chunks'
import { getDownloadProgress, type DownloadProgress } from '@/domain/mapPack/downloadProgress'
import {
  installationSchema,
  listAddedFiles,
  listInstallationFiles,
  type InstallationFile,
  type MapInstallation,
} from '@/domain/mapPack/installation'
import type { MapPackManifest } from '@/domain/mapPack/manifest'
import { MapPackError } from '@/domain/mapPack/MapPackError'
import type { StoreDependencies } from '@/runtime/dependencies'
import { ApiError } from '@/services/ApiError'
import * as MapPackService from '@/services/MapPackService'
import { toFailureStatus, type FailureStatus } from '../requestStatus'
import { downloadFiles } from './downloadFiles'
import type { FileQueue } from './fileQueue'
import { BACKUP_FILE_NAME } from './installationBackup'
import type { MapPackStore } from './mapPackStore'
import { isChunkStored } from './storedChunks'

/** A download leaves this much free, so that the app can still save the user's data. */
export const RESERVED_BYTES = 20_000_000

/** `unpublished`: the server has no map. `appOutdated`: it has one in a format that this version cannot read. */
export type ManifestFailure = FailureStatus | 'unpublished' | 'appOutdated'
export type DownloadFailure = ManifestFailure | 'noSpace'

export interface MapDownload extends DownloadProgress {
  target: MapInstallation
  status: 'running' | DownloadFailure
}

export interface DownloadSlice {
  /** The manifest that the server offers. */
  published: MapPackManifest | null
  publishedStatus: 'loading' | 'ready' | ManifestFailure
  freeBytes: number | null
  /** Stays after a failure or a restart, until it finishes or is cancelled. */
  download: MapDownload | null
  loadDownload(): Promise<void>
  /** Reads `freeBytes` and `published`. */
  checkForUpdate(): Promise<void>
  /** Installs or continues to install the published build. The installed one stays in use until the new one is whole. */
  startDownload(hasStreetNames: boolean): Promise<void>
  cancelDownload(): Promise<void>
  removeStreetNames(): Promise<void>
  removeMap(): Promise<void>
  deleteUnusedFiles(): Promise<void>
}

const toManifestFailure = (error: unknown): ManifestFailure => {
  if (error instanceof MapPackError && error.code === 'unsupportedVersion') {
    return 'appOutdated'
  }
  return error instanceof ApiError && error.status === 404
    ? 'unpublished'
    : toFailureStatus('Downloading the map', error)
}

export const createDownloadSlice = (
  dependencies: StoreDependencies,
  { setState, getState }: MapPackStore,
  fileQueue: FileQueue,
): DownloadSlice => {
  const { apiClient, preferenceStorage, mapPackFiles } = dependencies
  const storedTarget = createStoredValue(preferenceStorage, 'mapPack.downloadTarget', installationSchema.nullable())

  const listFilesToDownload = (target: MapInstallation): InstallationFile[] =>
    listAddedFiles(target, getState().status === 'ready' ? getState().installed : null)

  const updateDownload = (changes: Partial<MapDownload>): void =>
    setState(({ download }) => ({ download: download && { ...download, ...changes } }))

  const refreshFreeBytes = async (): Promise<number> => {
    const freeBytes = await mapPackFiles.getFreeBytes()
    setState({ freeBytes })
    return freeBytes
  }

  const measureProgress = async (files: InstallationFile[]): Promise<DownloadProgress> => {
    const fileSizes = await mapPackFiles.listFileSizes()
    const missingChunks = listChunks(files).filter((chunk) => !isChunkStored(chunk, fileSizes))
    return getDownloadProgress(files, missingChunks)
  }

  const deleteUnusedFiles = async (): Promise<void> => {
    const { installed, download } = getState()
    const usedFiles = [...listInstallationFiles(installed), ...listInstallationFiles(download?.target ?? null)]
    for (const name of (await mapPackFiles.listFileSizes()).keys()) {
      if (name !== BACKUP_FILE_NAME && !usedFiles.some(({ storedName }) => storedName === name)) {
        await mapPackFiles.deleteFile(name)
      }
    }
  }

  const endDownload = async (): Promise<void> => {
    setState({ download: null })
    // First, because a full disk has no room for the record until the files are gone.
    await deleteUnusedFiles()
    await storedTarget.writeValue(null)
    await refreshFreeBytes()
  }

  const runDownload = async (hasStreetNames: boolean, signal: AbortSignal): Promise<void> => {
    const manifest = await MapPackService.getManifest(apiClient, signal)
    setState({ published: manifest, publishedStatus: 'ready' })
    const target = { manifest, hasStreetNames }
    await storedTarget.writeValue(target)
    const files = listFilesToDownload(target)
    const progress = await measureProgress(files)
    updateDownload({ target, ...progress })
    await deleteUnusedFiles()
    if ((await refreshFreeBytes()) < progress.remainingSpaceBytes + RESERVED_BYTES) {
      updateDownload({ status: 'noSpace' })
      return
    }
    await downloadFiles(dependencies, {
      buildId: manifest.buildId,
      files,
      signal,
      onProgress: (remainingChunks) => updateDownload(getDownloadProgress(files, remainingChunks)),
    })
    await getState().replaceInstallation(target)
    await endDownload()
  }

  const reportDownloadFailure = async (error: unknown): Promise<void> => {
    const isDiskFull = !(error instanceof ApiError) && (await refreshFreeBytes().catch(() => Infinity)) < RESERVED_BYTES
    updateDownload({ status: isDiskFull ? 'noSpace' : toManifestFailure(error) })
  }

  const abortAndEnqueue = (task: () => Promise<void>): Promise<void> => {
    fileQueue.abortTasks()
    return fileQueue.enqueueTask(task)
  }

  return {
    published: null,
    publishedStatus: 'loading',
    freeBytes: null,
    download: null,

    loadDownload: async () => {
      const target = await storedTarget.readValue()
      if (target) {
        setState({ download: { target, status: 'offline', ...(await measureProgress(listFilesToDownload(target))) } })
      }
    },

    checkForUpdate: async () => {
      setState({ publishedStatus: 'loading' })
      try {
        await refreshFreeBytes()
        setState({ published: await MapPackService.getManifest(apiClient), publishedStatus: 'ready' })
      } catch (error) {
        setState({ publishedStatus: toManifestFailure(error) })
      }
    },

    startDownload: async (hasStreetNames) => {
      const { download, published } = getState()
      const manifest = published ?? download?.target.manifest
      if (!manifest || download?.status === 'running') {
        return
      }
      const target = { manifest, hasStreetNames }
      const files = listFilesToDownload(target)
      const initialDownload = download ?? { target, ...getDownloadProgress(files, listChunks(files)) }
      setState({ download: { ...initialDownload, status: 'running' } })

      await fileQueue.enqueueTask((signal) =>
        runDownload(hasStreetNames, signal).catch((error) =>
          signal.aborted ? undefined : reportDownloadFailure(error),
        ),
      )
    },

    cancelDownload: () => abortAndEnqueue(endDownload),

    removeStreetNames: () =>
      abortAndEnqueue(async () => {
        const { installed, replaceInstallation } = getState()
        await replaceInstallation(installed && { ...installed, hasStreetNames: false })
        await endDownload()
      }),

    removeMap: () =>
      abortAndEnqueue(async () => {
        await getState().replaceInstallation(null)
        await endDownload()
      }),

    deleteUnusedFiles: () => fileQueue.enqueueTask(deleteUnusedFiles),
  }
}
