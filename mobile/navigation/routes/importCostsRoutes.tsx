export type ImportCostsRouteParams = Record<never, never>

export const importCostsRoutes = <></>
