import type { ReactElement } from 'react'
import ActionButton from '@/components/ActionButton'
import type { IconName } from '@/components/Icon'
import PermissionCard from '@/components/states/PermissionCard'
import StateCard from '@/components/states/StateCard'
import type { ObdFailure } from '@/domain/obd/transport/ObdError'
import { useLocale } from '@/hooks/useLocale'

interface ObdFailureCardProps {
  failure: ObdFailure
  onRetry: () => void
}

const FAILURE_ICONS: Record<ObdFailure, IconName> = {
  bluetoothOff: 'bluetooth-off',
  bluetoothDenied: 'bluetooth-settings',
  locationOff: 'map-marker-off-outline',
  localNetworkDenied: 'wifi-lock',
  notFound: 'magnify-close',
  wifiUnreachable: 'wifi-off',
  refused: 'cancel',
  timeout: 'timer-sand-complete',
  unsupportedDevice: 'devices',
  ignitionOff: 'car-key',
  connectionLost: 'power-plug-off-outline',
}

const ObdFailureCard = ({ failure, onRetry }: ObdFailureCardProps): ReactElement => {
  const { t } = useLocale()
  const stateProps = {
    icon: FAILURE_ICONS[failure],
    title: t(`scanner.failureTitle_${failure}`),
    message: t(`scanner.failure_${failure}`),
  }
  const retryAction = { label: t('common.tryAgain'), icon: 'refresh', onPress: onRetry } as const

  if (failure === 'bluetoothDenied' || failure === 'localNetworkDenied') {
    return (
      <>
        <PermissionCard {...stateProps} />
        <ActionButton variant="outlined" {...retryAction} />
      </>
    )
  }
  return <StateCard {...stateProps} tone="warning" action={retryAction} />
}

export default ObdFailureCard
