import type { FieldErrors } from 'react-hook-form'
import type { VehicleFormValues } from '@/domain/vehicle/vehicleFormSchema'
import type { MessageKey, Translate } from '@/lang/i18n'

/** The fields that can be invalid, in the form's order. */
const FIELDS: { name: keyof VehicleFormValues; labelKey: MessageKey }[] = [
  { name: 'identifier', labelKey: 'vehicleForm.identifier' },
  { name: 'make', labelKey: 'vehicle.make' },
  { name: 'model', labelKey: 'vehicle.model' },
  { name: 'year', labelKey: 'vehicle.year' },
  { name: 'engine', labelKey: 'vehicle.engine' },
  { name: 'fuel', labelKey: 'vehicle.fuel' },
  { name: 'mileage', labelKey: 'vehicle.mileage' },
]

/** Names the fields with an error, which can be out of view on a small phone. */
export const describeInvalidFields = (t: Translate, errors: FieldErrors<VehicleFormValues>): string => {
  const labels = FIELDS.filter(({ name }) => errors[name]).map(({ labelKey }) => t(labelKey))
  return t('vehicleForm.checkFields', { fields: labels.join(', ') })
}
