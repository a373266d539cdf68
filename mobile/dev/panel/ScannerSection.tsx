const ScannerSection = (): null => null

export default ScannerSection
