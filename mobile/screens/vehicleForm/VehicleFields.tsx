import type { ReactElement } from 'react'
import { useController, useWatch } from 'react-hook-form'
import FieldRow from '@/components/forms/FieldRow'
import FormMileageField from '@/components/forms/FormMileageField'
import FormSelectField from '@/components/forms/FormSelectField'
import FormTextField from '@/components/forms/FormTextField'
import MakeModelFields, { type MakeModel } from '@/components/forms/MakeModelFields'
import SegmentedControl from '@/components/SegmentedControl'
import { useLocale } from '@/hooks/useLocale'
import { useVehicleOptions } from '@/hooks/useVehicleOptions'
import type { VehicleForm } from './useVehicleForm'

interface VehicleFieldsProps {
  form: VehicleForm
}

const VehicleFields = ({ form: { control, setValue } }: VehicleFieldsProps): ReactElement => {
  const { t } = useLocale()
  const options = useVehicleOptions()
  const make = useController({ control, name: 'make' })
  const model = useController({ control, name: 'model' })
  const { field: steeringSide } = useController({ control, name: 'steeringSide' })
  const isElectric = useWatch({ control, name: 'fuel' }) === 'electric'

  const selectModel = (selection: MakeModel): void => {
    make.field.onChange(selection.make)
    model.field.onChange(selection.model)
    if (selection.bodyType) {
      setValue('bodyType', selection.bodyType)
    }
  }

  return (
    <>
      <MakeModelFields
        make={make.field.value}
        model={model.field.value}
        makeError={make.fieldState.error && t('common.required')}
        modelError={model.fieldState.error && make.field.value !== '' ? t('common.required') : undefined}
        onChange={selectModel}
      />
      <FieldRow>
        <FormSelectField control={control} name="year" label={t('vehicle.year')} options={options.years} />
        {!isElectric && (
          <FormTextField
            control={control}
            name="engine"
            label={t('vehicle.engine')}
            unit={t('common.cc')}
            keyboardType="decimal-pad"
            errorMessage={t('vehicleForm.invalidEngine')}
          />
        )}
      </FieldRow>
      <FieldRow>
        <FormSelectField control={control} name="fuel" label={t('vehicle.fuel')} options={options.fuels} />
        <FormMileageField control={control} name="mileage" unitName="mileageUnit" label={t('vehicle.mileage')} />
      </FieldRow>
      <FormSelectField control={control} name="bodyType" label={t('vehicle.bodyType')} options={options.bodyTypes} />
      <SegmentedControl
        label={t('vehicle.steeringSide')}
        options={options.steeringSides}
        value={steeringSide.value}
        onChange={steeringSide.onChange}
      />
    </>
  )
}

export default VehicleFields
