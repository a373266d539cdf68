import type { ReactElement } from 'react'
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form'
import TextField, { type TextFieldProps } from './TextField'

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<TextFieldProps, 'error'> {
  control: Control<Values, unknown, Output>
  name: FieldPath<Values>
  /** Shown while the form's schema rejects the field. */
  errorMessage?: string
}

/** A TextField bound to react-hook-form. */
const FormTextField = <Values extends FieldValues, Output>({
  control,
  name,
  errorMessage,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactElement => {
  const { field, fieldState } = useController({ control, name })
  return (
    <TextField
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.invalid ? errorMessage : undefined}
      {...fieldProps}
    />
  )
}

export default FormTextField
