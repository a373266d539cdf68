import { useDependencies } from '@/context/RuntimeContext'
import { decodeIdentifier } from '@/domain/vehicle/identifier/decodeIdentifier'
import { parseIdentifier } from '@/domain/vehicle/identifier/parseIdentifier'
import { useLocale } from '@/hooks/useLocale'
import { useNow } from '@/hooks/useNow'
import { useVehicles } from '@/hooks/useVehicles'

/** "Toyota Prius 2014", from the garage or else as far as `vin` decodes. "Vehicle" when the make is unknown. */
export const useVinName = (vin: string): string => {
  const { t } = useLocale()
  const { loadVinTables } = useDependencies()
  const currentYear = useNow().getFullYear()
  const garageVehicle = useVehicles().find((vehicle) => vehicle.vin === vin)
  const identifier = parseIdentifier(vin)
  if (identifier.kind === 'invalid') {
    return t('vehicle.vehicle')
  }
  const { make, model, year } = garageVehicle ?? decodeIdentifier(identifier, loadVinTables(), currentYear)
  return make ? [make, model, year].filter(Boolean).join(' ') : t('vehicle.vehicle')
}
