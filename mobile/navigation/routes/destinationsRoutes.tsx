export type DestinationsRouteParams = Record<never, never>

export const destinationsRoutes = <></>
