import type { ReactElement } from 'react'
import { useController, useWatch } from 'react-hook-form'
import ActionButton from '@/components/ActionButton'
import DiscardGuard from '@/components/forms/DiscardGuard'
import FormSelectField from '@/components/forms/FormSelectField'
import FormTextField from '@/components/forms/FormTextField'
import ScrollScreen from '@/components/layout/ScrollScreen'
import { REMINDER_OFFSETS } from '@/domain/deadlines/deadline'
import { MAX_NOTE_LENGTH } from '@/domain/deadlines/deadlineForm'
import { useGarageOptions } from '@/hooks/useGarageOptions'
import { useLocale } from '@/hooks/useLocale'
import { useVehicle } from '@/hooks/useVehicles'
import type { ScreenProps } from '@/navigation/routeTypes'
import MissingVehicleScreen from '../vehicleDetail/MissingVehicleScreen'
import DeadlineTypePicker from './DeadlineTypePicker'
import DueDateField from './DueDateField'
import ReminderChips from './ReminderChips'
import { useDeadlineAccess } from './useDeadlineAccess'
import { useDeadlineForm } from './useDeadlineForm'
import { useDeadlines } from './useDeadlines'

const DeadlineFormScreen = ({ route }: ScreenProps<'DeadlineForm'>): ReactElement => {
  const { deadlineId, vehicleId, type = 'inspection', dueDate = null } = route.params
  const { t } = useLocale()
  const garageOptions = useGarageOptions()
  const deadline = useDeadlines().find(({ id }) => id === deadlineId)
  const { form, saveDeadline, isSaving } = useDeadlineForm(
    deadline ?? { vehicleId, type, dueDate, reminderDays: [...REMINDER_OFFSETS], note: '' },
    deadlineId,
  )
  const { control } = form
  const typeField = useController({ control, name: 'type' }).field
  const reminderField = useController({ control, name: 'reminderDays' }).field
  const selectedDueDate = useWatch({ control, name: 'dueDate' })
  const vehicle = useVehicle(useWatch({ control, name: 'vehicleId' }))
  const { runWithTypeAccess } = useDeadlineAccess(vehicle ?? { isPrimary: false })

  if (!vehicle) {
    return <MissingVehicleScreen />
  }

  return (
    <ScrollScreen
      title={t(deadlineId ? 'deadlines.editDeadline' : 'deadlines.addDeadline')}
      footer={
        <ActionButton
          label={t('deadlines.saveDeadline')}
          isBusy={isSaving}
          onPress={() => runWithTypeAccess(typeField.value, saveDeadline)}
        />
      }
    >
      <DeadlineTypePicker vehicle={vehicle} value={typeField.value} onChange={typeField.onChange} />
      {garageOptions.options.length > 1 && (
        <FormSelectField control={control} name="vehicleId" label={t('vehicle.vehicle')} {...garageOptions} />
      )}
      <DueDateField form={form} label={t('deadlines.dueDate')} />
      <ReminderChips dueDate={selectedDueDate} value={reminderField.value} onChange={reminderField.onChange} />
      <FormTextField
        control={control}
        name="note"
        label={t('deadlines.optionalNote')}
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
      <DiscardGuard hasUnsavedChanges={form.formState.isDirty && !isSaving} />
    </ScrollScreen>
  )
}

export default DeadlineFormScreen
