import type { MileageUnit } from './vehicle'

export const KM_PER_MILE = 1.609344
export const MAX_MILEAGE = 3_000_000

/** Converts a mileage to `toUnit`, rounded to a whole number. */
export const convertMileage = (mileage: number, fromUnit: MileageUnit, toUnit: MileageUnit): number => {
  if (fromUnit === toUnit) {
    return mileage
  }
  return Math.round(toUnit === 'km' ? mileage * KM_PER_MILE : mileage / KM_PER_MILE)
}
