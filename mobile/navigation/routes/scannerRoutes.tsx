export type ScannerRouteParams = Record<never, never>

export const scannerRoutes = <></>
