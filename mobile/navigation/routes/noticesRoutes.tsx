export type NoticesRouteParams = Record<never, never>

export const noticesRoutes = <></>
