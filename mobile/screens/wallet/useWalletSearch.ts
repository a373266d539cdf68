import { useCallback, useEffect, useMemo } from 'react'
import { useStore } from 'zustand'
import { useStores } from '@/context/RuntimeContext'
import { getImportTerms, listAffordableModels, type AuctionModel, type ImportTerms } from '@/domain/wallet/importPlan'
import { useToday } from '@/hooks/useToday'
import type { LocalModel } from '@/services/generated/types.gen'
import type { RequestStatus } from '@/stores/requestStatus'
import type { WalletQuery } from '@/stores/walletStore'

export interface WalletSearch {
  /** `idle` without a budget. */
  status: RequestStatus
  models: (LocalModel | AuctionModel)[]
  terms: ImportTerms
  runSearch: () => void
}

const TYPING_DEBOUNCE_MS = 400

/** Searches as the user types. `budgetGel` is null while the field holds no valid budget. */
export const useWalletSearch = (source: WalletQuery['source'], budgetGel: number | null): WalletSearch => {
  const today = useToday()
  const { assumptions, query, status, localModels, auctionModels, searchModels } = useStore(useStores().wallet)
  const terms = useMemo(() => getImportTerms(query?.budgetGel ?? 0, assumptions, today), [query, assumptions, today])
  const affordableModels = useMemo(() => listAffordableModels(auctionModels, terms), [auctionModels, terms])

  const runSearch = useCallback(() => {
    if (budgetGel !== null) {
      void searchModels({ source, budgetGel })
    }
  }, [searchModels, source, budgetGel])

  // The assumptions set the highest bid that is requested, so a change searches again.
  useEffect(() => {
    const timer = setTimeout(runSearch, TYPING_DEBOUNCE_MS)
    return () => clearTimeout(timer)
  }, [runSearch, assumptions])

  if (query?.source !== source || query.budgetGel !== budgetGel) {
    return { status: budgetGel === null ? 'idle' : 'loading', models: [], terms, runSearch }
  }
  return { status, models: source === 'local' ? localModels : affordableModels, terms, runSearch }
}
