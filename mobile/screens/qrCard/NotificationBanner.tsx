import type { ReactElement } from 'react'
import Banner from '@/components/Banner'
import { useDependencies } from '@/context/RuntimeContext'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useLocale } from '@/hooks/useLocale'

interface NotificationBannerProps {
  isDenied: boolean
  onRequestAccess: () => void
}

const NotificationBanner = ({ isDenied, onRequestAccess }: NotificationBannerProps): ReactElement => {
  const { t } = useLocale()
  const { systemActions } = useDependencies()
  const [openSettings] = useAsyncAction(() => systemActions.openAppSettings(), 'common.actionFailed')
  const action = isDenied
    ? { label: t('common.openSettings'), onPress: openSettings }
    : { label: t('qrCard.allowNotifications'), onPress: onRequestAccess }
  return <Banner tone="warning" icon="bell-off-outline" message={t('qrCard.notificationsOff')} action={action} />
}

export default NotificationBanner
