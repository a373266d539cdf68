import { format } from 'date-fns/format'
import type { ReactElement } from 'react'
import AppText from '@/components/AppText'
import { useNow } from '@/hooks/useNow'
import { clockControls } from '../standIns/adjustableClock'
import { PERMISSION_NAMES, permissionControls } from '../standIns/simulatedPermission'
import { connectionControls } from '../standIns/switchableConnectivity'
import ControlChoice from './ControlChoice'
import PanelSection from './PanelSection'

const HOUR_MS = 3_600_000

const advanceClock = (hourCount: number): void =>
  clockControls.setState(({ offsetMs }) => ({ offsetMs: offsetMs + hourCount * HOUR_MS }))

const CLOCK_ACTIONS = {
  '+1 hour': (): void => advanceClock(1),
  '+1 day': (): void => advanceClock(24),
  '+30 days': (): void => advanceClock(30 * 24),
  '20 December': (): void => clockControls.setState({ offsetMs: new Date().setMonth(11, 20) - Date.now() }),
  'Real time': (): void => clockControls.setState({ offsetMs: 0 }),
}

const DeviceSection = (): ReactElement => {
  const now = useNow()
  return (
    <>
      <PanelSection title="Device">
        <ControlChoice label="Connection" controls={connectionControls} name="isEnabled" values={[true, false]} />
        {PERMISSION_NAMES.map((name) => (
          <ControlChoice
            key={name}
            label={`Browser permission: ${name}`}
            controls={permissionControls}
            name={name}
            values={['undetermined', 'granted', 'denied']}
          />
        ))}
      </PanelSection>
      <PanelSection title="Clock" actions={CLOCK_ACTIONS}>
        <AppText color="textSecondary">{format(now, 'EEEE d MMMM yyyy, HH:mm')}</AppText>
      </PanelSection>
    </>
  )
}

export default DeviceSection
