import { createStore, type StoreApi } from 'zustand'
import { createStoredValue } from '@/database/storedValue'
import { createSampleLink } from '@/domain/obd/sample/createSampleLink'
import type { ScanReading } from '@/domain/obd/scan'
import { openSession, type ConnectStep, type ObdSession } from '@/domain/obd/session/openSession'
import { readScan } from '@/domain/obd/session/readScan'
import { adapterAddressSchema, type AdapterAddress } from '@/domain/obd/transport/adapterAddress'
import { createCommandChannel, type CommandChannel } from '@/domain/obd/transport/createCommandChannel'
import { toObdError, type ObdFailure } from '@/domain/obd/transport/ObdError'
import type { StoreDependencies } from '@/runtime/dependencies'
import { logError, runInBackground } from '@/utils/logError'

export type ScanSource = AdapterAddress | 'sample'

export interface ObdConnectionState {
  lastAdapter: AdapterAddress | null
  /** Set from the start of `connectAndRead` until its scan has an id. */
  step: ConnectStep | null
  /** Why the last attempt or connection ended, unless the app ended it. */
  failure: ObdFailure | null
  session: ObdSession | null
  /** The latest scan of this connection. Only that scan offers Live Data and Clear Codes. */
  scanId: string | null
  loadLastAdapter(): Promise<void>
  /** Replaces any connection. Resolves to null after a failure or a call of `disconnectAdapter`. */
  connectAndRead(source: ScanSource): Promise<ScanReading | null>
  setScanId(scanId: string): void
  disconnectAdapter(): void
}

export type ObdConnectionStore = StoreApi<ObdConnectionState>

const DISCONNECTED = { step: null, failure: null, session: null, scanId: null }

export const createObdConnectionStore = ({
  preferenceStorage,
  createObdLink,
}: StoreDependencies): ObdConnectionStore => {
  const storedAdapter = createStoredValue(preferenceStorage, 'lastObdAdapter', adapterAddressSchema)
  let activeChannel: CommandChannel | null = null

  return createStore((set, get) => {
    const closeActiveChannel = (): void => {
      const channel = activeChannel
      activeChannel = null
      channel?.closeChannel()
    }

    const reportFailure = (channel: CommandChannel, error: unknown): void => {
      if (channel === activeChannel) {
        logError('The OBD connection', error)
        closeActiveChannel()
        set({ step: null, session: null, failure: toObdError(error).failure })
      }
    }

    const reportStep = (source: ScanSource, step: ConnectStep): void => {
      set({ step })
      // From this step on, the device is known to be an adapter.
      if (step === 'protocol' && source !== 'sample') {
        set({ lastAdapter: source })
        runInBackground('Storing the last adapter', storedAdapter.writeValue(source))
      }
    }

    return {
      ...DISCONNECTED,
      lastAdapter: null,

      loadLastAdapter: async () => set({ lastAdapter: await storedAdapter.readValue() }),

      connectAndRead: async (source) => {
        get().disconnectAdapter()
        const link = source === 'sample' ? createSampleLink() : createObdLink(source)
        const channel = createCommandChannel(link, (error) => reportFailure(channel, error))
        activeChannel = channel
        try {
          const session = await openSession(channel, (step) => reportStep(source, step))
          const reading = await readScan(session)
          set({ session })
          return reading
        } catch (error) {
          reportFailure(channel, error)
          return null
        }
      },

      setScanId: (scanId) => set({ scanId, step: null }),

      disconnectAdapter: () => {
        closeActiveChannel()
        set(DISCONNECTED)
      },
    }
  })
}
