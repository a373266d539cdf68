export const FUELS = ['petrol', 'diesel', 'hybrid', 'electric', 'lpg', 'cng'] as const
export type Fuel = (typeof FUELS)[number]

export const STEERING_SIDES = ['left', 'right'] as const
export type SteeringSide = (typeof STEERING_SIDES)[number]

export const MIN_YEAR = 1900
export const MAX_YEAR = 2100
export const MAX_ENGINE_CC = 20_000
export const MAX_PRICE_GEL = 100_000_000
export const MAX_NAME_LENGTH = 80

export const VIN_PATTERN = /^[A-HJ-NPR-Z\d]{17}$/
