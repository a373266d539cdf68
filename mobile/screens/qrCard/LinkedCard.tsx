import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import type { PermissionStatus } from '@/adapters/permissions/Permission'
import CachedDataBanner from '@/components/states/CachedDataBanner'
import NotificationsOffBanner from '@/components/states/NotificationsOffBanner'
import ReadOnlyBanner from '@/components/states/ReadOnlyBanner'
import { useStores } from '@/context/RuntimeContext'
import type { QrCard } from '@/domain/qrCard/qrCard'
import { useAccess } from '@/hooks/useAccess'
import { useIsOnline } from '@/hooks/useIsOnline'
import { useLocale } from '@/hooks/useLocale'
import { isFailureStatus } from '@/stores/requestStatus'
import CardActions from './CardActions'
import CardSummary from './CardSummary'
import RecentNotices from './RecentNotices'

interface LinkedCardProps {
  card: QrCard
  vehicleName: string
  /** Of the notification permission; null until it is known. */
  permissionStatus: PermissionStatus | null
  onChangePermission: () => void
}

/** An active or paused card. Each banner stands above the part that it concerns. */
const LinkedCard = ({ card, vehicleName, permissionStatus, onChangePermission }: LinkedCardProps): ReactElement => {
  const { t } = useLocale()
  const { syncStatus, syncCards } = useStore(useStores().qrCards)
  const { isReadOnly } = useAccess()
  const requestStatus = useIsOnline() ? syncStatus : 'offline'

  return (
    <>
      {isFailureStatus(requestStatus) && (
        <CachedDataBanner status={requestStatus} fetchedAt={card.updatedAt} onRetry={syncCards} />
      )}
      <CardSummary card={card} vehicleName={vehicleName} />
      {card.status === 'active' && permissionStatus && permissionStatus !== 'granted' && (
        <NotificationsOffBanner
          status={permissionStatus}
          message={t('qrCard.notificationsOff')}
          onChangePermission={onChangePermission}
        />
      )}
      <RecentNotices vehicleId={card.vehicleId} />
      {isReadOnly && <ReadOnlyBanner feature="qrCard" />}
      <CardActions card={card} />
    </>
  )
}

export default LinkedCard
