import { useEffect, type ReactElement } from 'react'
import { useStore } from 'zustand'
import ScrollScreen from '@/components/layout/ScrollScreen'
import CachedDataBanner from '@/components/states/CachedDataBanner'
import FailureCard from '@/components/states/FailureCard'
import Skeleton from '@/components/states/Skeleton'
import SkeletonCard from '@/components/states/SkeletonCard'
import { useStores } from '@/context/RuntimeContext'
import { useLocale } from '@/hooks/useLocale'
import { isFailureStatus } from '@/stores/requestStatus'
import IndexOverview from './IndexOverview'

const PriceHistoryScreen = (): ReactElement => {
  const { t } = useLocale()
  const { index, status, fetchIndex } = useStore(useStores().priceIndex)
  const hasFailed = isFailureStatus(status)

  useEffect(() => void fetchIndex(), [fetchIndex])

  return (
    <ScrollScreen title={t('priceHistory.title')} onRefresh={fetchIndex}>
      {hasFailed &&
        (index ? (
          <CachedDataBanner status={status} fetchedAt={index.fetchedAt} onRetry={fetchIndex} />
        ) : (
          <FailureCard status={status} onRetry={fetchIndex} />
        ))}
      {index && <IndexOverview allPoints={index.points} />}
      {!index && !hasFailed && (
        <SkeletonCard>
          <Skeleton height={48} />
          <Skeleton width="40%" height={36} />
          <Skeleton height={220} />
        </SkeletonCard>
      )}
    </ScrollScreen>
  )
}

export default PriceHistoryScreen
