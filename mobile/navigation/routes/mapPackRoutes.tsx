export type MapPackRouteParams = Record<never, never>

export const mapPackRoutes = <></>
