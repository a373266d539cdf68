import type { ReactElement } from 'react'
import Banner from '@/components/Banner'
import SectionHeader from '@/components/SectionHeader'
import FailureCard from '@/components/states/FailureCard'
import Skeleton from '@/components/states/Skeleton'
import SkeletonCard from '@/components/states/SkeletonCard'
import { useStores } from '@/context/RuntimeContext'
import { getVehicleAccess } from '@/domain/entitlement/access'
import type { Vehicle } from '@/domain/vehicle/vehicle'
import { useAccess } from '@/hooks/useAccess'
import { useIsOnline } from '@/hooks/useIsOnline'
import { useLocale } from '@/hooks/useLocale'
import { useValuation } from '@/hooks/useValuation'
import { isFailureStatus } from '@/stores/requestStatus'
import ValueCard from './ValueCard'

interface ValueSectionProps {
  vehicle: Vehicle
}

const ValueSection = ({ vehicle }: ValueSectionProps): ReactElement | null => {
  const { t, formatDate } = useLocale()
  const stores = useStores()
  const isOnline = useIsOnline()
  const { accessContext, runWithAccess } = useAccess()
  const { valuation, status } = useValuation(vehicle)
  const access = getVehicleAccess(accessContext, vehicle)
  const refreshValue = (): void =>
    runWithAccess('extraVehicles', () => stores.valuation.getState().refreshValuations([vehicle]), access)

  if (valuation) {
    const isOffline = !isOnline || status === 'offline'
    return (
      <>
        {isOffline && <Banner tone="info" icon="cloud-off-outline" message={t('valuation.offline')} />}
        {!isOffline && status === 'failed' && (
          <Banner
            tone="warning"
            message={t('valuation.failed')}
            action={{ label: t('common.tryAgain'), onPress: refreshValue }}
          />
        )}
        {valuation.isDataStale && valuation.dataUpdatedAt !== null && (
          <Banner
            tone="warning"
            icon="history"
            message={t('valuation.staleData', { date: formatDate(valuation.dataUpdatedAt) })}
          />
        )}
        <ValueCard
          vehicle={vehicle}
          valuation={valuation}
          isRefreshing={status === 'loading'}
          onRefresh={refreshValue}
        />
      </>
    )
  }
  if (access === 'readOnly') {
    return null
  }
  if (isFailureStatus(status)) {
    return (
      <>
        <SectionHeader title={t('valuation.marketValue')} />
        <FailureCard status={status} offlineMessage={t('valuation.offlineMessage')} onRetry={refreshValue} />
      </>
    )
  }
  return (
    <SkeletonCard>
      <Skeleton width="30%" />
      <Skeleton width="50%" height={36} />
      <Skeleton width="70%" />
      <Skeleton height={84} />
      <Skeleton width="85%" />
      <Skeleton width="45%" height={24} />
    </SkeletonCard>
  )
}

export default ValueSection
