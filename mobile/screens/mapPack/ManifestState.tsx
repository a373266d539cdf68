import type { ReactElement } from 'react'
import FailureCard from '@/components/states/FailureCard'
import Skeleton from '@/components/states/Skeleton'
import SkeletonCard from '@/components/states/SkeletonCard'
import StateCard from '@/components/states/StateCard'
import { useLocale } from '@/hooks/useLocale'
import type { DownloadSlice } from '@/stores/mapPack/downloadSlice'

interface ManifestStateProps {
  status: DownloadSlice['publishedStatus']
  onRetry: () => void
}

/** The download screen while no map is installed and none is known to be published. */
const ManifestState = ({ status, onRetry }: ManifestStateProps): ReactElement => {
  const { t } = useLocale()
  switch (status) {
    case 'offline':
    case 'failed':
      return <FailureCard status={status} offlineMessage={t('mapPack.offlineMessage')} onRetry={onRetry} />
    case 'appOutdated':
      return (
        <StateCard
          icon="cellphone-arrow-down"
          title={t('mapPack.appOutdated')}
          message={t('mapPack.appOutdatedMessage')}
        />
      )
    case 'unpublished':
      return (
        <StateCard
          icon="map-clock-outline"
          title={t('mapPack.unpublished')}
          message={t('mapPack.unpublishedMessage')}
          action={{ label: t('common.tryAgain'), icon: 'refresh', variant: 'outlined', onPress: onRetry }}
        />
      )
    default:
      return (
        <>
          <SkeletonCard>
            <Skeleton height={148} />
            <Skeleton width="40%" height={34} />
            <Skeleton />
          </SkeletonCard>
          <SkeletonCard />
        </>
      )
  }
}

export default ManifestState
