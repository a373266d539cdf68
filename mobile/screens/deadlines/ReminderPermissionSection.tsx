import type { ReactElement } from 'react'
import ListCard from '@/components/ListCard'
import ListRow from '@/components/ListRow'
import SectionHeader from '@/components/SectionHeader'
import { useLocale } from '@/hooks/useLocale'
import { useNotificationPermission } from '@/hooks/useNotificationPermission'

const ReminderPermissionSection = (): ReactElement => {
  const { t } = useLocale()
  const { status, changePermission } = useNotificationPermission()
  const isOff = status === 'denied' || status === 'undetermined'
  return (
    <>
      <SectionHeader title={t('deadlines.reminders')} />
      <ListCard>
        <ListRow
          icon={isOff ? 'bell-off-outline' : 'bell-ring-outline'}
          tone={isOff ? 'warning' : 'success'}
          title={t('deadlines.notifications')}
          subtitle={t(status ? `deadlines.${status}Status` : 'common.loading')}
          onPress={changePermission}
        />
      </ListCard>
    </>
  )
}

export default ReminderPermissionSection
