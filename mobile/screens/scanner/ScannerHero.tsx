import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import ActionButton from '@/components/ActionButton'
import StateCard from '@/components/states/StateCard'
import VehicleArtwork from '@/components/vehicleArtwork/VehicleArtwork'
import { useRuntime } from '@/context/RuntimeContext'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useColors } from '@/hooks/useColors'
import { useLocale } from '@/hooks/useLocale'
import { usePaidFeatureLink } from '@/hooks/usePaidFeatureLink'
import { useVehicles } from '@/hooks/useVehicles'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { scanCar } from '@/stores/workflows/scanCar'

const ARTWORK_WIDTH = 252
const ARTWORK_HEIGHT = 96
const VIEWFINDER_PATH =
  'M2 22V12Q2 2 12 2H24M228 2H240Q250 2 250 12V22M250 74V84Q250 94 240 94H228M24 94H12Q2 94 2 84V74'
const PULSE_PATH = 'M4 54H98L106 42L116 70L128 26L138 62L144 54H248'

const ScannerHero = (): ReactElement => {
  const colors = useColors()
  const { t } = useLocale()
  const runtime = useRuntime()
  const navigation = useAppNavigation()
  const bodyType = useVehicles().at(0)?.bodyType ?? 'sedan'
  const { isLocked, onPress } = usePaidFeatureLink('scanner', () => navigation.navigate('ObdConnect'))
  const [runSampleScan, isSampleRunning] = useAsyncAction(async () => {
    const scanId = await scanCar(runtime, 'sample')
    if (scanId) {
      navigation.navigate('ScanResult', { scanId })
    }
  }, 'common.actionFailed')

  const artwork = (
    <View aria-hidden style={styles.artwork}>
      <VehicleArtwork bodyType={bodyType} paint="silver" width={216} />
      <Svg width={ARTWORK_WIDTH} height={ARTWORK_HEIGHT} style={StyleSheet.absoluteFill}>
        <Path
          d={VIEWFINDER_PATH + PULSE_PATH}
          fill="none"
          stroke={colors.brand}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  )

  return (
    <StateCard
      artwork={artwork}
      title={t('scanner.heroTitle')}
      message={t('scanner.heroMessage')}
      action={{ label: t('scanner.scanCar'), icon: isLocked ? 'lock' : 'engine', onPress }}
    >
      <ActionButton
        label={t('scanner.runSample')}
        variant="outlined"
        isBusy={isSampleRunning}
        onPress={runSampleScan}
      />
    </StateCard>
  )
}

const styles = StyleSheet.create({
  artwork: { width: ARTWORK_WIDTH, height: ARTWORK_HEIGHT, alignItems: 'center', justifyContent: 'center' },
})

export default ScannerHero
