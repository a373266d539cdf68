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

const getFooterAction = (controls: ObdConnectControls, t: Translate): ActionButtonProps => {
  const { step, failure, transport, wifiForm, lastBleAdapter, search, connectAdapter, cancelAttempt } = controls
  if (step || failure) {
    return { label: t(step ? 'common.cancel' : 'scanner.changeAdapter'), variant: 'outlined', onPress: cancelAttempt }
  }
  if (transport === 'wifi') {
    return { label: t('scanner.connect'), icon: 'wifi', onPress: wifiForm.handleSubmit(connectAdapter) }
  }
  if (search.isSearching || search.devices.length > 0) {
    const label = t(search.isSearching ? 'scanner.searching' : 'scanner.searchOther')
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
  const controls = useObdConnect((scanId) => {
    navigation.replace('ScanResult', { scanId })
    if (route.params) {
      navigation.navigate(route.params.nextScreen, { scanId })
    }
  })
  const { step, failure, retryAttempt } = controls

  return (
    <ScrollScreen title={t('scanner.connectTitle')} footer={<ActionButton {...getFooterAction(controls, t)} />}>
      {step && <ProgressCard step={step} />}
      {failure && <ObdFailureCard failure={failure} onRetry={retryAttempt} />}
      {!step && !failure && <AdapterSetup controls={controls} />}
    </ScrollScreen>
  )
}

export default ObdConnectScreen
