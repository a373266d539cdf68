import type { ReactElement } from 'react'
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form'
import { useLocale } from '@/hooks/useLocale'
import SelectField, { type SelectFieldProps } from './SelectField'

interface FormSelectFieldProps<Values extends FieldValues, Output, Value> extends Omit<
  SelectFieldProps<Value>,
  'value' | 'onChange' | 'error'
> {
  control: Control<Values, unknown, Output>
  name: FieldPath<Values>
}

/** A SelectField bound to react-hook-form. */
const FormSelectField = <Values extends FieldValues, Output, Value>({
  control,
  name,
  ...fieldProps
}: FormSelectFieldProps<Values, Output, Value>): ReactElement => {
  const { t } = useLocale()
  const { field, fieldState } = useController({ control, name })
  return (
    <SelectField<Value>
      value={field.value}
      onChange={field.onChange}
      error={fieldState.invalid ? t('common.required') : undefined}
      {...fieldProps}
    />
  )
}

export default FormSelectField
