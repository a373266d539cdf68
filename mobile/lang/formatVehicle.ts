import { convertMileage } from '@/domain/vehicle/mileage'
import { getVehicleName, type Fuel, type MileageUnit, type VehicleDetails } from '@/domain/vehicle/vehicle'
import { joinCaption, type Locale } from './locale'

const SERIAL_NUMBER_LENGTH = 6

/** "Toyota Prius · 2014 · 800001". The end of the VIN or frame number tells a dealer's cars of one model apart. */
export const formatVehicleLabel = (vehicle: VehicleDetails): string =>
  joinCaption(getVehicleName(vehicle), vehicle.year, (vehicle.vin ?? vehicle.frameNo)?.slice(-SERIAL_NUMBER_LENGTH))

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
