export const FUELS = ['petrol', 'diesel', 'hybrid', 'electric', 'lpg', 'cng'] as const
export const BODY_TYPES = ['sedan', 'hatchback', 'suv', 'van', 'pickup'] as const
export const STEERING_SIDES = ['left', 'right'] as const
export const MILEAGE_UNITS = ['km', 'mi'] as const

export type Fuel = (typeof FUELS)[number]
export type BodyType = (typeof BODY_TYPES)[number]
export type SteeringSide = (typeof STEERING_SIDES)[number]
export type MileageUnit = (typeof MILEAGE_UNITS)[number]

/** The fields of a vehicle that its owner edits. */
export interface VehicleDetails {
  vin: string | null
  frameNo: string | null
  make: string
  model: string
  year: number
  /** 0 for an electric vehicle. */
  engineCc: number
  fuel: Fuel
  /** In `mileageUnit`; null when the owner left it empty. */
  mileage: number | null
  mileageUnit: MileageUnit
  steeringSide: SteeringSide
  bodyType: BodyType
}

export interface Vehicle extends VehicleDetails {
  id: string
  isPrimary: boolean
  /** ISO 8601 instant. */
  createdAt: string
}

export const getVehicleName = ({ make, model }: Pick<Vehicle, 'make' | 'model'>): string => `${make} ${model}`

export const getIdentifier = ({ vin, frameNo }: Pick<Vehicle, 'vin' | 'frameNo'>): string | null => vin ?? frameNo
