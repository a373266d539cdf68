import type { ReactElement } from 'react'
import ActionButton from '@/components/ActionButton'
import StateCard from '@/components/states/StateCard'
import { useRuntime } from '@/context/RuntimeContext'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useLocale } from '@/hooks/useLocale'
import { usePaidFeatureLink } from '@/hooks/usePaidFeatureLink'
import { useVehicles } from '@/hooks/useVehicles'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { scanCar } from '@/stores/workflows/scanCar'
import ScanArtwork from './ScanArtwork'

interface ScannerHeroProps {
  /** A subscriber who has scanned a car is no longer offered the sample. */
  hasScans: boolean
}

const ScannerHero = ({ hasScans }: ScannerHeroProps): ReactElement => {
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

  return (
    <StateCard
      artwork={<ScanArtwork bodyType={bodyType} />}
      title={t('scanner.heroTitle')}
      message={t('scanner.heroMessage')}
      action={{ label: t('scanner.scanCar'), icon: isLocked ? 'lock' : 'engine', onPress }}
    >
      {(isLocked || !hasScans) && (
        <ActionButton
          label={t('scanner.runSample')}
          variant="outlined"
          isBusy={isSampleRunning}
          onPress={runSampleScan}
        />
      )}
    </StateCard>
  )
}

export default ScannerHero
