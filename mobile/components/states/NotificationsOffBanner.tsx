import type { ReactElement } from 'react'
import { useLocale } from '@/hooks/useLocale'
import Banner from '../Banner'

interface NotificationsOffBannerProps {
  status: 'denied' | 'undetermined'
  /** What the user misses without the permission. */
  message: string
  onChangePermission: () => void
}

const NotificationsOffBanner = ({ status, message, onChangePermission }: NotificationsOffBannerProps): ReactElement => {
  const { t } = useLocale()
  const label = t(status === 'denied' ? 'common.openSettings' : 'deadlines.allowNotifications')

  return (
    <Banner tone="warning" icon="bell-off-outline" message={message} action={{ label, onPress: onChangePermission }} />
  )
}

export default NotificationsOffBanner
