import { createStore, type StoreApi } from 'zustand'
import type { Unsubscribe } from '@/adapters/Unsubscribe'
import type { GaugeName } from '@/domain/obd/gauges'
import type { ObdSession } from '@/domain/obd/session/openSession'
import { pollGauges, type GaugeValues } from '@/domain/obd/session/pollGauges'
import { toObdError, type ObdFailure } from '@/domain/obd/transport/ObdError'

export interface LiveDataState {
  /** The recent values, oldest first. A gauge that the car stops answering is removed, so no stale value shows. */
  histories: Partial<Record<GaugeName, number[]>>
  failure: ObdFailure | null
  /** Returns the function that stops polling. */
  startPolling(session: ObdSession): Unsubscribe
}

export type LiveDataStore = StoreApi<LiveDataState>

const GAUGE_HISTORY_LENGTH = 60

export const createLiveDataStore = (): LiveDataStore =>
  createStore((set, get) => {
    const appendValues = (values: GaugeValues): void => {
      const histories = { ...get().histories }
      for (const [name, value] of values) {
        histories[name] = value === null ? undefined : [...(histories[name] ?? []), value].slice(-GAUGE_HISTORY_LENGTH)
      }
      set({ histories })
    }

    return {
      histories: {},
      failure: null,

      startPolling: (session) => {
        const abortController = new AbortController()
        set({ histories: {}, failure: null })
        pollGauges(session, appendValues, abortController.signal).catch((error: unknown) => {
          if (!abortController.signal.aborted) {
            set({ failure: toObdError(error).failure })
          }
        })
        return () => abortController.abort()
      },
    }
  })
