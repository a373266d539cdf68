import { createControls } from '../../createControls'
import type { ScannerControls } from './createSimulatedScanner'

export const scannerControls = createControls<ScannerControls>('scanner', {
  scenario: 'catalyst',
  link: 'available',
  latencyMs: 40,
})
