import { Camera, CameraView, type BarcodeSettings } from 'expo-camera'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { createExpoPermission } from '../permissions/createExpoPermission'
import type { BarcodeScanner, BarcodeViewProps } from './BarcodeScanner'

/** The symbologies used on VIN labels. */
const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['code39', 'code128', 'datamatrix', 'qr', 'pdf417'] }

const BarcodeView = ({ isTorchOn, onScan, onError }: BarcodeViewProps): ReactElement => (
  <CameraView
    style={StyleSheet.absoluteFill}
    facing="back"
    enableTorch={isTorchOn}
    barcodeScannerSettings={BARCODE_SETTINGS}
    onBarcodeScanned={({ data }) => onScan(data)}
    onMountError={onError}
  />
)

export const cameraBarcodeScanner: BarcodeScanner = {
  permission: createExpoPermission(Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync),
  BarcodeView,
}
