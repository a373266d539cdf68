import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import type { BarcodeScanner, BarcodeViewProps } from '@/adapters/barcodeScanner/BarcodeScanner'
import AppText from '@/components/AppText'
import Icon from '@/components/Icon'
import Touchable from '@/components/Touchable'
import { DARK_COLORS } from '@/config/theme.config'
import { createSimulatedPermission } from './simulatedPermission'

const SAMPLE_VIN = '4T1BF1FK7GU500001'

/** Stands in for the camera: a press scans a sample label. */
const BarcodeView = ({ onScan }: BarcodeViewProps): ReactElement => (
  <Touchable onPress={() => onScan(SAMPLE_VIN)} style={[StyleSheet.absoluteFill, styles.preview]}>
    <Icon name="barcode" size={56} color="onAppBar" />
    <AppText variant="caption" color="onAppBar">
      Scan a sample label
    </AppText>
  </Touchable>
)

const styles = StyleSheet.create({
  preview: { alignItems: 'center', justifyContent: 'center', backgroundColor: DARK_COLORS.surfaceMuted },
})

export const simulatedBarcodeScanner: BarcodeScanner = { permission: createSimulatedPermission('camera'), BarcodeView }
