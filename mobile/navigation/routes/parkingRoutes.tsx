export type ParkingRouteParams = Record<never, never>

export const parkingRoutes = <></>
