const ScannerScreen = (): null => null

export default ScannerScreen
