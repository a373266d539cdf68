import type { Option } from '@/components/Option'
import { formatVehicleLabel } from '@/lang/formatVehicle'
import { useVehicles } from './useVehicles'

const MIN_SEARCHABLE_VEHICLE_COUNT = 8

/** Returns the props of a SelectField or PickerSheet that selects a vehicle's id. */
export const useGarageOptions = (): { options: Option<string>[]; isSearchable: boolean } => {
  const options = useVehicles().map((vehicle) => ({ value: vehicle.id, label: formatVehicleLabel(vehicle) }))
  return { options, isSearchable: options.length >= MIN_SEARCHABLE_VEHICLE_COUNT }
}
