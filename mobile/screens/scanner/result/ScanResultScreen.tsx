import { useEffect, type ReactElement } from 'react'
import ActionButton from '@/components/ActionButton'
import AppText from '@/components/AppText'
import Banner from '@/components/Banner'
import ScrollScreen from '@/components/layout/ScrollScreen'
import ListCard from '@/components/ListCard'
import { useStores } from '@/context/RuntimeContext'
import { CODE_KINDS } from '@/domain/obd/scan'
import { useLocale } from '@/hooks/useLocale'
import { useVehicles } from '@/hooks/useVehicles'
import type { ScreenProps } from '@/navigation/routeTypes'
import MissingScanScreen from '../MissingScanScreen'
import SampleChip from '../SampleChip'
import ScanReadOnlyBanner from '../ScanReadOnlyBanner'
import { useScan } from '../useScans'
import CodeSection from './CodeSection'
import DeleteScanButton from './DeleteScanButton'
import ReadingTiles from './ReadingTiles'
import ScanActions from './ScanActions'
import ScanDetails from './ScanDetails'
import ScanNotices from './ScanNotices'
import ScanVehicleRow from './ScanVehicleRow'
import ShareScanButton from './ShareScanButton'
import { useRescan } from './useRescan'
import VerdictCard from './VerdictCard'

const ScanResultScreen = ({ navigation, route }: ScreenProps<'ScanResult'>): ReactElement => {
  const { scanId } = route.params
  const { t } = useLocale()
  const { obdConnection } = useStores()
  const scan = useScan(scanId)
  const hasVehicles = useVehicles().length > 0
  const rescanCar = useRescan(scan?.vehicleId)

  // The adapter stays connected for as long as the result of its scan is in the stack.
  useEffect(
    () => () => {
      if (obdConnection.getState().scanId === scanId) {
        obdConnection.getState().disconnectAdapter()
      }
    },
    [obdConnection, scanId],
  )

  if (!scan) {
    return <MissingScanScreen />
  }

  const actions = (
    <>
      {scan.isSample && <SampleChip />}
      <ShareScanButton scan={scan} />
    </>
  )

  return (
    <ScrollScreen key={scanId} title={t('scanner.resultTitle')} actions={actions}>
      <ScanNotices scan={scan} />
      <VerdictCard scan={scan} />
      {!scan.isComplete && <ActionButton label={t('scanner.scanAgain')} icon="refresh" onPress={rescanCar} />}
      <ReadingTiles scan={scan} />
      {hasVehicles && !scan.isSample && (
        <ListCard>
          <ScanVehicleRow scan={scan} />
        </ListCard>
      )}
      {CODE_KINDS.map((kind) => (
        <CodeSection key={kind} kind={kind} codes={scan.codes[kind]} />
      ))}
      <ScanReadOnlyBanner scan={scan} />
      <ScanActions scan={scan} onCleared={(nextScanId) => navigation.setParams({ scanId: nextScanId })} />
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('scanner.disclaimer')}
      </AppText>
      <ScanDetails scan={scan} />
      {scan.isSample ? (
        <Banner
          tone="info"
          message={t('scanner.sampleNotice')}
          action={{ label: t('scanner.scanCar'), onPress: rescanCar }}
        />
      ) : (
        <DeleteScanButton scanId={scanId} />
      )}
    </ScrollScreen>
  )
}

export default ScanResultScreen
