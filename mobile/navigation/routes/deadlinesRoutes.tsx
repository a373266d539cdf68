export type DeadlinesRouteParams = Record<never, never>

export const deadlinesRoutes = <></>
