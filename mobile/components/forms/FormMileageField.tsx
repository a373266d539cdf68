import type { ReactElement } from 'react'
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form'
import { useLocale } from '@/hooks/useLocale'
import FormTextField from './FormTextField'
import UnitToggle from './UnitToggle'

interface FormMileageFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>
  name: FieldPath<Values>
  /** The field that holds the MileageUnit. */
  unitName: FieldPath<Values>
  label: string
  onSubmitEditing?: () => void
}

/** A mileage and its unit, bound to react-hook-form. */
const FormMileageField = <Values extends FieldValues, Output>({
  unitName,
  ...fieldProps
}: FormMileageFieldProps<Values, Output>): ReactElement => {
  const { t } = useLocale()
  const { field: unitField } = useController({ control: fieldProps.control, name: unitName })
  const isMetric = unitField.value === 'km'

  return (
    <FormTextField
      {...fieldProps}
      keyboardType="number-pad"
      errorMessage={t('vehicleForm.invalidMileage')}
      trailing={
        <UnitToggle
          unitLabel={t(isMetric ? 'common.km' : 'common.mi')}
          hint={t('vehicleForm.switchMileageUnit')}
          onPress={() => unitField.onChange(isMetric ? 'mi' : 'km')}
        />
      }
    />
  )
}

export default FormMileageField
