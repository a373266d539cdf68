export type GuidanceRouteParams = Record<never, never>

export const guidanceRoutes = <></>
