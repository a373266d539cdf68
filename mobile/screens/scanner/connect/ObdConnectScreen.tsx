import type { ReactElement } from 'react'
import ActionButton, { type ActionButtonProps } from '@/components/ActionButton'
import ScrollScreen from '@/components/layout/ScrollScreen'
import { useLocale } from '@/hooks/useLocale'
import type { Translate } from '@/lang/i18n'
import type { ScreenProps } from '@/navigation/routeTypes'
import AdapterSetup from './AdapterSetup'
import ObdFailureCard from './ObdFailureCard'
import ProgressCard from './ProgressCard'
import { useObdConnect, type ObdConnectControls } from './useObdConnect'

const getFooterAction = (controls: ObdConnectControls, t: Translate): ActionButtonProps | null => {
  const { step, failure, transport, wifiForm, lastBleAdapter, search, connectAdapter, cancelAttempt } = controls
  // Cancel is not in the footer, where the second tap of a double tap on Connect would press it.
  if (step) {
    return null
  }
  if (failure) {
    return { label: t('scanner.changeAdapter'), variant: 'outlined', onPress: cancelAttempt }
  }
  if (transport === 'wifi') {
    return { label: t('scanner.connect'), icon: 'wifi', onPress: wifiForm.handleSubmit(connectAdapter) }
  }
  if (search.isSearching || search.devices.length > 0) {
    const label = t(search.isSearching ? 'scanner.searching' : 'scanner.searchAgain')
    return { label, variant: 'outlined', isBusy: search.isSearching, onPress: search.searchDevices }
  }
  if (lastBleAdapter) {
    const label = t('scanner.connectTo', { name: lastBleAdapter.name })
    return { label, icon: 'bluetooth', onPress: () => connectAdapter(lastBleAdapter) }
  }
  return { label: t('scanner.searchAdapters'), icon: 'bluetooth', onPress: search.searchDevices }
}

const ObdConnectScreen = ({ navigation, route }: ScreenProps<'ObdConnect'>): ReactElement => {
  const { t } = useLocale()
  const controls = useObdConnect(route.params?.vehicleId ?? null, (scanId) => {
    navigation.replace('ScanResult', { scanId })
    if (route.params?.nextScreen) {
      navigation.navigate(route.params.nextScreen, { scanId })
    }
  })
  const { step, failure, retryAttempt, cancelAttempt } = controls
  const footerAction = getFooterAction(controls, t)

  return (
    <ScrollScreen title={t('scanner.connectTitle')} footer={footerAction && <ActionButton {...footerAction} />}>
      {step && <ProgressCard step={step} onCancel={cancelAttempt} />}
      {failure && <ObdFailureCard failure={failure} onRetry={retryAttempt} />}
      {!step && !failure && <AdapterSetup controls={controls} />}
    </ScrollScreen>
  )
}

export default ObdConnectScreen
