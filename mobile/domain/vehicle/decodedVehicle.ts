import type { BodyType, Fuel, SteeringSide } from './vehicle'

/** What a VIN or frame number states. A field that it does not determine is absent. */
export interface DecodedVehicle {
  make?: string
  model?: string
  year?: number
  engineCc?: number
  fuel?: Fuel
  bodyType?: BodyType
  steeringSide?: SteeringSide
}
