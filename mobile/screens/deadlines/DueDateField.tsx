import type { ReactElement } from 'react'
import { useController } from 'react-hook-form'
import DateField from '@/components/forms/DateField'
import { useLocale } from '@/hooks/useLocale'
import type { DeadlineForm } from './useDeadlineForm'

interface DueDateFieldProps {
  form: DeadlineForm
  label: string
}

const DueDateField = ({ form, label }: DueDateFieldProps): ReactElement => {
  const { t } = useLocale()
  const { field, fieldState } = useController({ control: form.control, name: 'dueDate' })
  const errorKey = fieldState.error?.type === 'custom' ? 'deadlines.duplicate' : 'deadlines.dueDateRequired'
  return (
    <DateField label={label} value={field.value} onChange={field.onChange} error={fieldState.error && t(errorKey)} />
  )
}

export default DueDateField
