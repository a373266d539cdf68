import type { ReactElement, ReactNode } from 'react'
import { useStore } from 'zustand'
import ActionButton from '@/components/ActionButton'
import { useStores } from '@/context/RuntimeContext'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useLocale } from '@/hooks/useLocale'
import { useOpenAppSettings } from '@/hooks/useOpenAppSettings'
import MapPanel from './layout/MapPanel'
import PanelHeader from './layout/PanelHeader'

interface NoPositionPanelProps {
  onClose?: () => void
  /** Further buttons. */
  children?: ReactNode
}

const STATES = {
  undetermined: { icon: 'crosshairs-gps', titleKey: 'map.locationTitle', messageKey: 'map.locationMessage' },
  denied: { icon: 'crosshairs-off', titleKey: 'common.locationDenied', messageKey: 'map.locationDeniedMessage' },
  granted: { icon: 'crosshairs-question', titleKey: 'map.locating', messageKey: 'map.locatingMessage' },
} as const

/** Says why there is no position, and offers what can be done about it. */
const NoPositionPanel = ({ onClose, children }: NoPositionPanelProps): ReactElement => {
  const { t } = useLocale()
  const { status, requestAccess } = useStore(useStores().locationPermission)
  const [requestPermission] = useAsyncAction(requestAccess, 'common.actionFailed')
  const openSettings = useOpenAppSettings()
  const { icon, titleKey, messageKey } = STATES[status ?? 'granted']

  return (
    <MapPanel
      header={<PanelHeader icon={icon} title={t(titleKey)} message={t(messageKey)} onClose={onClose} />}
      footer={
        <>
          {status === 'undetermined' && <ActionButton label={t('map.useMyLocation')} onPress={requestPermission} />}
          {status === 'denied' && <ActionButton label={t('common.openSettings')} onPress={openSettings} />}
          {children}
        </>
      }
    />
  )
}

export default NoPositionPanel
