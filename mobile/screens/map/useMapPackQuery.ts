import { useEffect, useState } from 'react'
import { useStore } from 'zustand'
import { useStores } from '@/context/RuntimeContext'
import type { MapPackState } from '@/stores/mapPack/mapPackStore'

type MapPackQuery<Value> = (pack: MapPackState) => Promise<Value>

interface QueryResult<Value> {
  status: 'loading' | 'ready' | 'failed'
  /** While a changed query loads, this is the value of the previous one. */
  value: Value | null
}

export interface QueryState<Value> extends QueryResult<Value> {
  retryQuery: () => void
}

const NO_RESULT = { status: 'loading', value: null } as const

export const useIsMapReady = (): boolean => useStore(useStores().mapPack, ({ status }) => status === 'ready')

/** Runs `query` on the installed map, and again when either changes. Memoize `query` with `useCallback`. */
export const useMapPackQuery = <Value>(query: MapPackQuery<Value>): QueryState<Value> => {
  const { mapPack } = useStores()
  const installation = useStore(mapPack, ({ status, installed }) => (status === 'ready' ? installed : null))
  const [answer, setAnswer] = useState<QueryResult<Value> & { query?: MapPackQuery<Value> }>(NO_RESULT)
  const [retryCount, setRetryCount] = useState(0)

  useEffect(() => {
    let isCurrent = true
    const runQuery = async (): Promise<QueryResult<Value>> => {
      try {
        return { status: 'ready', value: await query(mapPack.getState()) }
      } catch (error) {
        mapPack.getState().reportFailure(error)
        return { status: 'failed', value: null }
      }
    }
    if (installation) {
      void runQuery().then((state) => isCurrent && setAnswer({ ...state, query }))
    }
    return () => {
      isCurrent = false
    }
  }, [mapPack, installation, query, retryCount])

  const retryQuery = (): void => {
    setAnswer(NO_RESULT)
    setRetryCount(retryCount + 1)
  }

  return { status: answer.query === query ? answer.status : 'loading', value: answer.value, retryQuery }
}
