import type { Option } from '@/components/Option'
import { getVehicleName } from '@/domain/vehicle/vehicle'
import { useVehicles } from '@/hooks/useVehicles'
import { joinCaption } from '@/lang/locale'

/** An option whose value is null, then one for each vehicle's id. */
export const useGarageOptions = (nullLabel: string): Option<string | null>[] => [
  { value: null, label: nullLabel },
  ...useVehicles().map((vehicle) => ({ value: vehicle.id, label: joinCaption(getVehicleName(vehicle), vehicle.year) })),
]
