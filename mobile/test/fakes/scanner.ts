export const createScannerFakes = () => ({})
