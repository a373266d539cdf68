import { useEffect, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { RADIUS, SPACING } from '@/config/theme.config'
import { useDependencies } from '@/context/RuntimeContext'
import { parseIdentifier } from '@/domain/vehicle/identifier/parseIdentifier'
import { useColors } from '@/hooks/useColors'
import { useLocale } from '@/hooks/useLocale'
import { usePermission } from '@/hooks/usePermission'
import { runInBackground } from '@/utils/logError'
import Banner from '../Banner'
import IconButton from '../IconButton'
import PermissionCard from '../states/PermissionCard'

interface VinScannerProps {
  onScan: (vin: string) => void
}

const VinScanner = ({ onScan }: VinScannerProps): ReactElement => {
  const colors = useColors()
  const { t } = useLocale()
  const { permission, BarcodeView } = useDependencies().barcodeScanner
  const [permissionStatus, requestAccess] = usePermission(permission)
  const [isTorchOn, setIsTorchOn] = useState(false)
  const [problem, setProblem] = useState<'scanNotVin' | 'cameraFailed' | null>(null)

  useEffect(() => runInBackground('Requesting the camera permission', requestAccess()), [requestAccess])

  // A two-dimensional code can hold further fields beside the VIN.
  const handleBarcode = (text: string): void => {
    const identifier = text
      .split(/[,;|\s]/)
      .map(parseIdentifier)
      .find((field) => field.kind === 'vin')
    if (identifier) {
      onScan(identifier.vin)
    } else {
      setProblem('scanNotVin')
    }
  }

  if (permissionStatus === 'denied') {
    return (
      <PermissionCard
        icon="camera-off-outline"
        title={t('vehicleForm.cameraDeniedTitle')}
        message={t('vehicleForm.cameraDeniedMessage')}
      />
    )
  }

  return (
    <>
      <View style={[styles.viewfinder, { backgroundColor: colors.backdrop }]}>
        {permissionStatus === 'granted' && (
          <BarcodeView isTorchOn={isTorchOn} onScan={handleBarcode} onError={() => setProblem('cameraFailed')} />
        )}
        <View style={[styles.target, { borderColor: colors.onAppBar }]} />
        <IconButton
          icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
          label={t('vehicleForm.torch')}
          color="onAppBar"
          onPress={() => setIsTorchOn(!isTorchOn)}
          style={[styles.torch, { backgroundColor: colors.backdrop }]}
        />
      </View>
      <Banner tone={problem ? 'warning' : 'info'} message={t(`vehicleForm.${problem ?? 'scanHint'}`)} />
    </>
  )
}

const styles = StyleSheet.create({
  viewfinder: { height: 280, flexShrink: 1, justifyContent: 'center', borderRadius: RADIUS.card, overflow: 'hidden' },
  target: {
    height: 104,
    marginHorizontal: SPACING.xl,
    borderWidth: 2,
    borderRadius: RADIUS.control,
    pointerEvents: 'none',
  },
  torch: { position: 'absolute', right: SPACING.md, bottom: SPACING.md, borderRadius: RADIUS.pill },
})

export default VinScanner
