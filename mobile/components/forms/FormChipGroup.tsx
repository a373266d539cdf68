import type { ReactElement } from 'react'
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form'
import ChipGroup from '../ChipGroup'
import type { Option } from '../Option'
import SectionHeader from '../SectionHeader'

interface FormChipGroupProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>
  name: FieldPath<Values>
  label: string
  options: Option<unknown>[]
}

/** A ChipGroup under its heading, bound to react-hook-form. */
const FormChipGroup = <Values extends FieldValues, Output>({
  control,
  name,
  label,
  options,
}: FormChipGroupProps<Values, Output>): ReactElement => {
  const { field } = useController({ control, name })
  return (
    <>
      <SectionHeader title={label} />
      <ChipGroup label={label} options={options} value={field.value} onChange={field.onChange} />
    </>
  )
}

export default FormChipGroup
