import { convertMileage } from '@/domain/vehicle/mileage'
import type { Fuel, MileageUnit, VehicleDetails } from '@/domain/vehicle/vehicle'
import { joinCaption, type Locale } from './locale'

/** "1.8 hybrid", "electric", or "" when neither is known. */
export const formatEngine = ({ t, formatNumber }: Locale, engineCc: number | null, fuel: Fuel | null): string =>
  [engineCc && formatNumber(engineCc / 1000, 1), fuel && t(`vehicle.${fuel}InCaption`)].filter(Boolean).join('\u00A0')

/** "2014 · 1.8 hybrid · 162,000 km", with the mileage in `displayUnit`. */
export const formatVehicleSummary = (locale: Locale, vehicle: VehicleDetails, displayUnit: MileageUnit): string =>
  joinCaption(
    vehicle.year,
    formatEngine(locale, vehicle.engineCc, vehicle.fuel),
    vehicle.mileage !== null &&
      locale.formatMileage(convertMileage(vehicle.mileage, vehicle.mileageUnit, displayUnit), displayUnit),
  )
