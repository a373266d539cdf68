import { format } from 'date-fns/format'
import type { ReactElement } from 'react'
import { Platform } from 'react-native'
import { useStore } from 'zustand'
import AppText from '@/components/AppText'
import ListRow from '@/components/ListRow'
import { clockControls } from '../standIns/adjustableClock'
import { linkControls } from '../standIns/simulatedIncomingLinks'
import { notificationControls } from '../standIns/simulatedNotifications'
import PanelSection from './PanelSection'
import WidgetPreviews from './WidgetPreviews'

const MAX_DELIVERED_COUNT = 3

/** The notification tray and the home screen that a browser lacks. */
const ReminderSection = (): ReactElement | null => {
  const { scheduled, delivered } = useStore(notificationControls)
  if (Platform.OS !== 'web') {
    return null
  }

  const nextFireAtMs = Math.min(...scheduled.map(({ fireAt }) => Date.parse(fireAt)))
  const advanceClock = (): void => clockControls.setState({ offsetMs: nextFireAtMs - Date.now() })
  const hasScheduled = scheduled.length > 0

  return (
    <>
      <PanelSection
        title="System notifications"
        actions={hasScheduled ? { 'Move the clock to the next': advanceClock } : undefined}
      >
        <AppText color="textSecondary">
          {hasScheduled
            ? `${scheduled.length} scheduled. The next is on ${format(nextFireAtMs, 'd MMMM, HH:mm')}.`
            : 'None scheduled. A reminder needs a deadline and the notification permission.'}
        </AppText>
        {delivered.slice(-MAX_DELIVERED_COUNT).map(({ id, title, body, url }) => (
          <ListRow key={id} title={title} subtitle={body} onPress={() => linkControls.setState({ pendingUrl: url })} />
        ))}
      </PanelSection>
      <WidgetPreviews />
    </>
  )
}

export default ReminderSection
