import { millisecondsInDay } from 'date-fns/constants'
import type { MapInstallation } from '@/domain/mapPack/installation'
import { MapPackError } from '@/domain/mapPack/MapPackError'
import type { StoreDependencies } from '@/runtime/dependencies'
import { logError } from '@/utils/logError'
import type { FileQueue } from './fileQueue'
import { createInstallationRecord, NO_INSTALLATION, type InstallationState } from './installationRecord'
import type { MapPackStore } from './mapPackStore'
import { openInstallation, type OpenInstallation } from './openInstallation'
import { verifyInstallation } from './verifyInstallation'

const VERIFICATION_INTERVAL_MS = millisecondsInDay

export type MapPackStatus = InstallationState['status']

/** The getters reject with MapPackError without a usable pack. An update closes what they returned, so call them for each use. */
export interface InstallationSlice extends InstallationState, Omit<OpenInstallation, 'closeFiles'> {
  hasStreetNames: boolean
  loadInstallation(): Promise<void>
  /** The files of `installation` must be whole. */
  replaceInstallation(installation: MapInstallation | null): Promise<void>
  /** Once a day, compares the files with their checksums and repairs them. */
  verifyFilesIfDue(): Promise<void>
  /** Logs an error of the router or the search. A MapPackError marks the pack as damaged until the app restarts. */
  reportFailure(error: unknown): void
}

export const createInstallationSlice = (
  dependencies: StoreDependencies,
  { setState, getState }: MapPackStore,
  fileQueue: FileQueue,
): InstallationSlice => {
  const record = createInstallationRecord(dependencies)
  let opened = openInstallation(dependencies, null)

  const activateState = ({ installed, status, verifiedAtMs }: InstallationState): void => {
    opened.closeFiles()
    opened = openInstallation(dependencies, status === 'ready' ? installed : null)
    setState({ installed, status, verifiedAtMs, hasStreetNames: installed?.hasStreetNames ?? false })
  }

  const verifyFilesIfDue = async (signal: AbortSignal): Promise<void> => {
    const { installed, status, verifiedAtMs } = getState()
    const nowMs = dependencies.clock.getNow().getTime()
    // The absolute value covers a clock that was set back.
    if (!installed || status !== 'ready' || Math.abs(nowMs - verifiedAtMs) < VERIFICATION_INTERVAL_MS) {
      return
    }
    // First, so that a failing read is not repeated each minute.
    setState({ verifiedAtMs: nowMs })
    const result = await verifyInstallation(dependencies, installed, signal)
    const state: InstallationState = {
      installed,
      status: result === 'damaged' ? 'damaged' : 'ready',
      verifiedAtMs: nowMs,
    }
    // The router and the search keep what they have read in memory.
    if (result !== 'intact') {
      activateState(state)
    }
    await record.writeState(state)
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
    ...NO_INSTALLATION,
    hasStreetNames: false,

    loadInstallation: async () => activateState(await record.readState()),

    replaceInstallation: async (installed) => {
      const verifiedAtMs = dependencies.clock.getNow().getTime()
      const state: InstallationState = installed ? { installed, status: 'ready', verifiedAtMs } : NO_INSTALLATION
      await record.writeState(state)
      activateState(state)
    },

    verifyFilesIfDue: () => fileQueue.enqueueTask(verifyFilesIfDue),

    getRouter: () => openPart((source) => source.getRouter()),
    getSearch: () => openPart((source) => source.getSearch()),
    getFileReader: (fileName) => openPart((source) => source.getFileReader(fileName)),

    reportFailure: (error) => {
      if (getState().status === 'ready') {
        logError('Reading the map pack', error)
        if (error instanceof MapPackError) {
          activateState({ ...getState(), status: 'damaged' })
        }
      }
    },
  }
}
