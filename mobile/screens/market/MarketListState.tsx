import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import Banner from '@/components/Banner'
import FailureCard from '@/components/states/FailureCard'
import Skeleton from '@/components/states/Skeleton'
import SkeletonCard from '@/components/states/SkeletonCard'
import StateCard from '@/components/states/StateCard'
import { useStores } from '@/context/RuntimeContext'
import { useLocale } from '@/hooks/useLocale'
import { isFailureStatus } from '@/stores/requestStatus'

interface MarketListStateProps {
  onRetry: () => void
  onEditFilters: () => void
}

/** What follows the loaded listings: skeletons, a failure, the empty state, or nothing. */
const MarketListState = ({ onRetry, onEditFilters }: MarketListStateProps): ReactElement | null => {
  const { t } = useLocale()
  const { status, nextPageStatus, listings, loadNextPage } = useStore(useStores().market)

  if (isFailureStatus(status)) {
    return <FailureCard status={status} offlineMessage={t('market.offlineMessage')} onRetry={onRetry} />
  }
  if (status !== 'ready') {
    return (
      <>
        <SkeletonCard>
          <Skeleton width="35%" />
          <Skeleton height={72} />
        </SkeletonCard>
        <SkeletonCard />
        <SkeletonCard />
        <SkeletonCard />
      </>
    )
  }
  if (listings.length === 0) {
    return (
      <StateCard
        icon="car-search-outline"
        title={t('market.emptyTitle')}
        message={t('market.emptyMessage')}
        action={{ label: t('market.changeFilters'), onPress: onEditFilters }}
      />
    )
  }
  if (isFailureStatus(nextPageStatus)) {
    return (
      <Banner
        tone="warning"
        message={t('market.nextPageFailed')}
        action={{ label: t('common.tryAgain'), onPress: loadNextPage }}
      />
    )
  }
  return nextPageStatus === 'loading' ? <SkeletonCard /> : null
}

export default MarketListState
