import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import ScrollScreen from '@/components/layout/ScrollScreen'
import { useStores } from '@/context/RuntimeContext'
import { useLocale } from '@/hooks/useLocale'
import type { ScreenProps } from '@/navigation/routeTypes'
import ObdFailureCard from '../connect/ObdFailureCard'
import SampleChip from '../SampleChip'
import { useScan } from '../useScans'
import GaugeGrid from './GaugeGrid'

const LiveDataScreen = ({ navigation, route }: ScreenProps<'LiveData'>): ReactElement => {
  const { t } = useLocale()
  const scan = useScan(route.params.scanId)
  const { session, failure } = useStore(useStores().obdConnection)

  const reconnectAdapter = (): void => {
    // The result of the lost connection is below this screen.
    navigation.pop(2)
    navigation.navigate('ObdConnect', { nextScreen: 'LiveData', vehicleId: scan?.vehicleId })
  }

  return (
    <ScrollScreen title={t('scanner.liveData')} actions={scan?.isSample && <SampleChip />}>
      {session ? (
        <GaugeGrid session={session} />
      ) : (
        <ObdFailureCard failure={failure ?? 'connectionLost'} onRetry={reconnectAdapter} />
      )}
    </ScrollScreen>
  )
}

export default LiveDataScreen
