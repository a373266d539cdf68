import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import Banner from '@/components/Banner'
import NotificationsOffBanner from '@/components/states/NotificationsOffBanner'
import { useRuntime } from '@/context/RuntimeContext'
import { useLocale } from '@/hooks/useLocale'
import { useNotificationPermission } from '@/hooks/useNotificationPermission'
import { reconcileReminders } from '@/stores/workflows/reconcileReminders'

interface ReminderWarningProps {
  /** Hides the warning while the permission is undetermined, on a screen that requests it on saving. */
  isRequestedOnSave?: boolean
}

/** Says why reminders will not arrive, if they will not. */
const ReminderWarning = ({ isRequestedOnSave }: ReminderWarningProps): ReactElement | null => {
  const { t } = useLocale()
  const runtime = useRuntime()
  const hasFailed = useStore(runtime.stores.reminders, (state) => state.hasFailed)
  const { status, changePermission } = useNotificationPermission()

  if (status === 'denied' || (status === 'undetermined' && !isRequestedOnSave)) {
    return (
      <NotificationsOffBanner
        status={status}
        message={t('deadlines.permissionMissing')}
        onChangePermission={changePermission}
      />
    )
  }
  if (hasFailed) {
    return (
      <Banner
        tone="danger"
        message={t('deadlines.schedulingFailed')}
        action={{ label: t('common.tryAgain'), onPress: () => reconcileReminders(runtime) }}
      />
    )
  }
  return null
}

export default ReminderWarning
