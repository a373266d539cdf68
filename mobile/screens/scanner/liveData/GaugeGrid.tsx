import { useIsFocused } from '@react-navigation/native'
import { useEffect, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import Banner from '@/components/Banner'
import StateCard from '@/components/states/StateCard'
import { SPACING } from '@/config/theme.config'
import { useDependencies, useStores } from '@/context/RuntimeContext'
import type { ObdSession } from '@/domain/obd/session/openSession'
import { listSupportedGauges } from '@/domain/obd/session/pollGauges'
import { useLocale } from '@/hooks/useLocale'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import ObdFailureCard from '../connect/ObdFailureCard'
import GaugeCard from './GaugeCard'

interface GaugeGridProps {
  session: ObdSession
}

/** Polls the car while the screen is visible. */
const GaugeGrid = ({ session }: GaugeGridProps): ReactElement => {
  const { t } = useLocale()
  const navigation = useAppNavigation()
  const { liveData, device } = useStores()
  const { keepScreenAwake } = useDependencies()
  const isFocused = useIsFocused()
  const isForeground = useStore(device, (state) => state.isForeground)
  const failure = useStore(liveData, (state) => state.failure)
  const [retryCount, setRetryCount] = useState(0)
  const gaugeNames = listSupportedGauges(session)

  useEffect(
    () => (isFocused && isForeground ? liveData.getState().startPolling(session) : undefined),
    [liveData, session, isFocused, isForeground, retryCount],
  )

  useEffect(() => (isFocused && !failure ? keepScreenAwake() : undefined), [keepScreenAwake, isFocused, failure])

  if (gaugeNames.length === 0) {
    return (
      <StateCard
        icon="gauge-empty"
        title={t('scanner.noGaugesTitle')}
        message={t('scanner.noGaugesMessage')}
        action={{ label: t('scanner.resultTitle'), variant: 'outlined', onPress: navigation.goBack }}
      />
    )
  }
  if (failure) {
    return <ObdFailureCard failure={failure} onRetry={() => setRetryCount(retryCount + 1)} />
  }
  return (
    <>
      <View style={styles.grid}>
        {gaugeNames.map((name, index) => (
          <GaugeCard key={name} name={name} size={index === 0 ? 'large' : 'small'} />
        ))}
      </View>
      <Banner tone="neutral" icon="steering" message={t('scanner.liveDataWarning')} />
    </>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
})

export default GaugeGrid
