import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactElement } from 'react'
import { useForm, useWatch } from 'react-hook-form'
import ActionButton from '@/components/ActionButton'
import FieldRow from '@/components/forms/FieldRow'
import FormChipGroup from '@/components/forms/FormChipGroup'
import FormSelectField from '@/components/forms/FormSelectField'
import FormTextField from '@/components/forms/FormTextField'
import MakeModelFields, { type MakeModel } from '@/components/forms/MakeModelFields'
import IconButton from '@/components/IconButton'
import ScrollScreen from '@/components/layout/ScrollScreen'
import { marketFilterFormSchema, toFilterFormValues } from '@/domain/market/marketFilterForm'
import { STEERING_SIDES } from '@/domain/vehicle/vehicle'
import { useLocale } from '@/hooks/useLocale'
import { useVehicleOptions } from '@/hooks/useVehicleOptions'
import type { ScreenProps } from '@/navigation/routeTypes'

const MarketFiltersScreen = ({ navigation, route }: ScreenProps<'MarketFilters'>): ReactElement => {
  const { t } = useLocale()
  const { years, fuels } = useVehicleOptions()
  const { control, handleSubmit, reset, setValue } = useForm({
    resolver: zodResolver(marketFilterFormSchema),
    defaultValues: toFilterFormValues(route.params.filters),
  })
  const [make, model] = useWatch({ control, name: ['make', 'model'] })

  const anyOption = { value: null, label: t('market.any') }
  const customsOptions = [
    anyOption,
    { value: true, label: t('market.clearedShort') },
    { value: false, label: t('market.notClearedShort') },
  ]
  const steeringOptions = [anyOption, ...STEERING_SIDES.map((value) => ({ value, label: t(`vehicle.${value}Short`) }))]
  const priceProps = { control, unit: '₾', keyboardType: 'number-pad', errorMessage: t('market.invalidPrice') } as const
  const engineProps = {
    control,
    unit: t('common.cc'),
    keyboardType: 'decimal-pad',
    errorMessage: t('vehicleForm.invalidEngine'),
  } as const

  const applyFilters = handleSubmit((filters) => navigation.popTo('Market', { filters }))
  const selectModel = (selection: MakeModel): void => {
    setValue('make', selection.make)
    setValue('model', selection.model)
  }

  return (
    <ScrollScreen
      title={t('market.filters')}
      actions={
        <IconButton
          icon="filter-remove-outline"
          label={t('market.resetFilters')}
          color="onAppBar"
          onPress={() => reset(toFilterFormValues({}))}
        />
      }
      footer={<ActionButton label={t('market.showListings')} onPress={applyFilters} />}
    >
      <MakeModelFields make={make} model={model} emptyLabel={anyOption.label} onChange={selectModel} />
      <FieldRow>
        <FormSelectField
          control={control}
          name="yearFrom"
          label={t('market.yearFrom')}
          options={[anyOption, ...years]}
        />
        <FormSelectField control={control} name="yearTo" label={t('market.yearTo')} options={[anyOption, ...years]} />
      </FieldRow>
      <FieldRow>
        <FormTextField {...priceProps} name="priceFrom" label={t('market.priceFrom')} />
        <FormTextField {...priceProps} name="priceTo" label={t('market.priceTo')} />
      </FieldRow>
      <FieldRow>
        <FormTextField {...engineProps} name="ccFrom" label={t('market.ccFrom')} />
        <FormTextField {...engineProps} name="ccTo" label={t('market.ccTo')} />
      </FieldRow>
      <FormChipGroup control={control} name="customsCleared" label={t('customs.title')} options={customsOptions} />
      <FormChipGroup
        control={control}
        name="steeringSide"
        label={t('vehicle.steeringSide')}
        options={steeringOptions}
      />
      <FormChipGroup control={control} name="fuel" label={t('vehicle.fuel')} options={[anyOption, ...fuels]} />
    </ScrollScreen>
  )
}

export default MarketFiltersScreen
