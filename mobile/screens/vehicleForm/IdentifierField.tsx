import type { ReactElement } from 'react'
import { useController } from 'react-hook-form'
import IdentifierInput from '@/components/forms/IdentifierInput'
import { useLocale } from '@/hooks/useLocale'
import type { VehicleForm } from './useVehicleForm'

interface IdentifierFieldProps {
  form: VehicleForm
  onDecode: (text: string) => void
}

const IdentifierField = ({ form, onDecode }: IdentifierFieldProps): ReactElement => {
  const { t } = useLocale()
  const { field, fieldState } = useController({ control: form.control, name: 'identifier' })

  const changeText = (text: string): void => {
    form.clearErrors('identifier')
    field.onChange(text)
  }

  return (
    <IdentifierInput
      label={t('vehicleForm.identifier')}
      value={field.value}
      isInvalid={fieldState.invalid}
      errorMessage={t('vehicleForm.duplicateIdentifier')}
      onChangeText={changeText}
      onSubmit={onDecode}
    />
  )
}

export default IdentifierField
