export type TroubleCodesRouteParams = Record<never, never>

export const troubleCodesRoutes = <></>
