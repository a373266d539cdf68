import type { ReactElement } from 'react'
import TextField, { type TextFieldProps } from '@/components/forms/TextField'
import { MAX_PARKING_NOTE_LENGTH } from '@/domain/parking/parkingSpot'
import { useLocale } from '@/hooks/useLocale'

const NoteField = (fieldProps: Omit<TextFieldProps, 'label'>): ReactElement => {
  const { t } = useLocale()
  return (
    <TextField
      label={t('common.note')}
      placeholder={t('parking.notePlaceholder')}
      maxLength={MAX_PARKING_NOTE_LENGTH}
      {...fieldProps}
    />
  )
}

export default NoteField
