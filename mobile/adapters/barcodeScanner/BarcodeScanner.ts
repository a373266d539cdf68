import type { ComponentType } from 'react'
import type { Permission } from '../permissions/Permission'

export interface BarcodeViewProps {
  isTorchOn: boolean
  /** Called for every frame that contains a barcode. */
  onScan: (text: string) => void
  onError: () => void
}

export interface BarcodeScanner {
  permission: Permission
  /** A camera preview that fills its parent. */
  BarcodeView: ComponentType<BarcodeViewProps>
}
