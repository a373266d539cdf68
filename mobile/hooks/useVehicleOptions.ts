import type { Option } from '@/components/Option'
import { listModelYears } from '@/domain/vehicle/modelYears'
import {
  BODY_TYPES,
  FUELS,
  STEERING_SIDES,
  type BodyType,
  type Fuel,
  type SteeringSide,
} from '@/domain/vehicle/vehicle'
import { useLocale } from './useLocale'
import { useNow } from './useNow'

interface VehicleOptions {
  years: Option<number>[]
  fuels: Option<Fuel>[]
  bodyTypes: Option<BodyType>[]
  steeringSides: Option<SteeringSide>[]
}

/** The translated choices for a vehicle's fields. */
export const useVehicleOptions = (): VehicleOptions => {
  const { t } = useLocale()
  const currentYear = useNow().getFullYear()
  return {
    years: listModelYears(currentYear).map((value) => ({ value, label: String(value) })),
    fuels: FUELS.map((value) => ({ value, label: t(`vehicle.${value}`) })),
    bodyTypes: BODY_TYPES.map((value) => ({ value, label: t(`vehicle.${value}`) })),
    steeringSides: STEERING_SIDES.map((value) => ({ value, label: t(`vehicle.${value}`) })),
  }
}
