import type { ReactElement } from 'react'
import { useController, useWatch } from 'react-hook-form'
import ActionButton from '@/components/ActionButton'
import DiscardGuard from '@/components/forms/DiscardGuard'
import FormSelectField from '@/components/forms/FormSelectField'
import FormTextField from '@/components/forms/FormTextField'
import ScrollScreen from '@/components/layout/ScrollScreen'
import type { Option } from '@/components/Option'
import { REMINDER_OFFSETS } from '@/domain/deadlines/deadline'
import { MAX_NOTE_LENGTH } from '@/domain/deadlines/deadlineForm'
import { getVehicleName, type Vehicle } from '@/domain/vehicle/vehicle'
import { useLocale } from '@/hooks/useLocale'
import { useVehicle, useVehicles } from '@/hooks/useVehicles'
import { joinCaption } from '@/lang/locale'
import type { ScreenProps } from '@/navigation/routeTypes'
import MissingVehicleScreen from '../vehicleDetail/MissingVehicleScreen'
import DeadlineTypePicker from './DeadlineTypePicker'
import DueDateField from './DueDateField'
import ReminderChips from './ReminderChips'
import { useDeadlineAccess } from './useDeadlineAccess'
import { useDeadlineForm } from './useDeadlineForm'
import { useDeadlines } from './useDeadlines'

const MIN_SEARCHABLE_VEHICLE_COUNT = 8
const SERIAL_NUMBER_LENGTH = 6

/** The end of the VIN or frame number tells a dealer's cars of one model apart. */
const toVehicleOption = (vehicle: Vehicle): Option<string> => ({
  value: vehicle.id,
  label: joinCaption(
    getVehicleName(vehicle),
    vehicle.year,
    (vehicle.vin ?? vehicle.frameNo)?.slice(-SERIAL_NUMBER_LENGTH),
  ),
})

const DeadlineFormScreen = ({ route }: ScreenProps<'DeadlineForm'>): ReactElement => {
  const { deadlineId, vehicleId, type = 'inspection', dueDate = null } = route.params
  const { t } = useLocale()
  const vehicles = useVehicles()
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
      {vehicles.length > 1 && (
        <FormSelectField
          control={control}
          name="vehicleId"
          label={t('vehicle.vehicle')}
          options={vehicles.map(toVehicleOption)}
          isSearchable={vehicles.length >= MIN_SEARCHABLE_VEHICLE_COUNT}
        />
      )}
      <DueDateField form={form} label={t('deadlines.dueDate')} />
      <FormTextField
        control={control}
        name="note"
        label={t('deadlines.optionalNote')}
        maxLength={MAX_NOTE_LENGTH}
        multiline
      />
      <ReminderChips dueDate={selectedDueDate} value={reminderField.value} onChange={reminderField.onChange} />
      <DiscardGuard hasUnsavedChanges={form.formState.isDirty && !isSaving} />
    </ScrollScreen>
  )
}

export default DeadlineFormScreen
