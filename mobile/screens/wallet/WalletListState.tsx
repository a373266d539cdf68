import type { ReactElement, ReactNode } from 'react'
import FailureCard from '@/components/states/FailureCard'
import Skeleton from '@/components/states/Skeleton'
import SkeletonCard from '@/components/states/SkeletonCard'
import StateCard from '@/components/states/StateCard'
import VehicleArtwork from '@/components/vehicleArtwork/VehicleArtwork'
import { useLocale } from '@/hooks/useLocale'
import { isFailureStatus } from '@/stores/requestStatus'
import type { WalletQuery } from '@/stores/walletStore'
import type { WalletSearch } from './useWalletSearch'

interface WalletListStateProps {
  search: WalletSearch
  source: WalletQuery['source']
  /** Offered while there is no budget, or none that fits a model. */
  budgetPresets: ReactNode
}

/** What the wallet shows while it has no models to list. */
const WalletListState = ({
  search: { status, runSearch },
  source,
  budgetPresets,
}: WalletListStateProps): ReactElement => {
  const { t } = useLocale()
  if (isFailureStatus(status)) {
    return <FailureCard status={status} onRetry={runSearch} />
  }
  if (status === 'idle') {
    return (
      <StateCard
        artwork={<VehicleArtwork bodyType="suv" paint="orange" width={220} />}
        title={t('wallet.introTitle')}
        message={t('wallet.introMessage')}
      >
        {budgetPresets}
      </StateCard>
    )
  }
  if (status === 'ready') {
    return (
      <StateCard icon="wallet-outline" title={t('wallet.emptyTitle')} message={t(`wallet.${source}Empty`)}>
        {budgetPresets}
      </StateCard>
    )
  }
  const modelSkeleton = (
    <SkeletonCard>
      <Skeleton width="50%" height={20} />
      <Skeleton height={48} />
      <Skeleton height={48} />
    </SkeletonCard>
  )
  return (
    <>
      {modelSkeleton}
      {modelSkeleton}
      {modelSkeleton}
    </>
  )
}

export default WalletListState
