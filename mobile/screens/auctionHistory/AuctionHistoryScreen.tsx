import { useCallback, useEffect, useState, type ReactElement } from 'react'
import { useStore } from 'zustand'
import Banner from '@/components/Banner'
import IconButton from '@/components/IconButton'
import ScrollScreen from '@/components/layout/ScrollScreen'
import DeleteDialog from '@/components/overlays/DeleteDialog'
import CachedDataBanner from '@/components/states/CachedDataBanner'
import FailureCard from '@/components/states/FailureCard'
import ReadOnlyBanner from '@/components/states/ReadOnlyBanner'
import Skeleton from '@/components/states/Skeleton'
import SkeletonCard from '@/components/states/SkeletonCard'
import { useStores } from '@/context/RuntimeContext'
import { useAccess } from '@/hooks/useAccess'
import { useLocale } from '@/hooks/useLocale'
import type { ScreenProps } from '@/navigation/routeTypes'
import { isFailureStatus } from '@/stores/requestStatus'
import HistoryHeader from './HistoryHeader'
import HistoryReport from './HistoryReport'

const AuctionHistoryScreen = ({ navigation, route }: ScreenProps<'AuctionHistory'>): ReactElement => {
  const { t } = useLocale()
  const { vin } = route.params
  const { histories, statusesByVin, fetchHistory, deleteHistory } = useStore(useStores().auction)
  const { isReadOnly } = useAccess()
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false)

  const history = histories.find((entry) => entry.vin === vin)
  const status = statusesByVin[vin] ?? 'idle'
  const hasFailed = isFailureStatus(status)

  const refreshHistory = useCallback(
    async () => (isReadOnly ? undefined : fetchHistory(vin)),
    [isReadOnly, fetchHistory, vin],
  )
  useEffect(() => void refreshHistory(), [refreshHistory])

  return (
    <ScrollScreen
      title={t('auction.title')}
      onRefresh={refreshHistory}
      actions={
        history && (
          <IconButton
            icon="trash-can-outline"
            label={t('common.delete')}
            color="onAppBar"
            onPress={() => setIsConfirmingDeletion(true)}
          />
        )
      }
    >
      <HistoryHeader vin={vin} fetchedAt={history?.fetchedAt} />
      {isReadOnly && <ReadOnlyBanner feature="auctionHistory" />}
      <Banner tone="warning" message={t('auction.incompleteNotice')} />
      {hasFailed &&
        (history ? (
          <CachedDataBanner status={status} fetchedAt={history.fetchedAt} onRetry={refreshHistory} />
        ) : (
          <FailureCard status={status} onRetry={refreshHistory} />
        ))}
      {history && <HistoryReport history={history} />}
      {!history && !hasFailed && (
        <SkeletonCard>
          <Skeleton height={140} />
          <Skeleton height={26} />
          <Skeleton width="70%" />
        </SkeletonCard>
      )}
      {isConfirmingDeletion && (
        <DeleteDialog
          title={t('auction.deleteTitle')}
          message={t('auction.deleteMessage')}
          onDelete={() => deleteHistory(vin)}
          onClose={() => setIsConfirmingDeletion(false)}
          onDeleted={navigation.goBack}
        />
      )}
    </ScrollScreen>
  )
}

export default AuctionHistoryScreen
