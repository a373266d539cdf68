import { useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import AppText from '@/components/AppText'
import Card from '@/components/Card'
import ChipGroup from '@/components/ChipGroup'
import DateField from '@/components/forms/DateField'
import FieldRow from '@/components/forms/FieldRow'
import SelectField from '@/components/forms/SelectField'
import TextField from '@/components/forms/TextField'
import PickerSheet from '@/components/overlays/PickerSheet'
import SectionHeader from '@/components/SectionHeader'
import SegmentedControl from '@/components/SegmentedControl'
import { SPACING } from '@/config/theme.config'
import { FIRST_IMPORT_DATE } from '@/domain/customs/rateTables'
import { getVehicleName } from '@/domain/vehicle/vehicle'
import { useGarageOptions } from '@/hooks/useGarageOptions'
import { useLocale } from '@/hooks/useLocale'
import { useVehicleOptions } from '@/hooks/useVehicleOptions'
import { useVehicle, useVehicles } from '@/hooks/useVehicles'
import { formatTetri } from '@/lang/formatMoney'
import type { CustomsForm } from './useCustomsForm'

interface CustomsFieldsProps {
  form: CustomsForm
}

const CustomsFields = ({ form }: CustomsFieldsProps): ReactElement => {
  const locale = useLocale()
  const { t } = locale
  const { values, productionYearChoices, changeCar } = form
  const options = useVehicleOptions()
  const vehicles = useVehicles()
  const garageOptions = useGarageOptions()
  const selectedVehicle = useVehicle(values.vehicleId)
  const [isChoosingVehicle, setIsChoosingVehicle] = useState(false)
  const garageAction = { label: t('customs.fromGarage'), onPress: (): void => setIsChoosingVehicle(true) }

  const selectVehicle = (vehicleId: string | null): void => {
    const vehicle = vehicles.find(({ id }) => id === vehicleId)
    if (vehicle) {
      form.selectVehicle(vehicle, vehicle.id)
    }
  }

  return (
    <>
      <SectionHeader
        title={selectedVehicle ? getVehicleName(selectedVehicle) : t('vehicle.vehicle')}
        action={vehicles.length > 0 ? garageAction : undefined}
      />
      <FieldRow>
        <SelectField
          label={t('customs.modelYear')}
          options={options.years}
          value={values.year}
          onChange={(year) => changeCar({ year })}
        />
        {values.fuel !== 'electric' && (
          <TextField
            label={t('vehicle.engine')}
            unit={t('common.cc')}
            keyboardType="decimal-pad"
            selectTextOnFocus
            value={values.engineText}
            error={form.isEngineValid ? undefined : t('vehicleForm.invalidEngine')}
            onChangeText={form.changeEngineText}
          />
        )}
      </FieldRow>
      {productionYearChoices && (
        <Card style={styles.question}>
          <AppText variant="bodyStrong">{t('customs.productionYear')}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t('customs.productionYearHint')}
          </AppText>
          <SegmentedControl
            label={t('customs.productionYear')}
            options={productionYearChoices.map(({ year, totalTetri }) => ({
              value: year,
              label: `${year}\n${formatTetri(locale, totalTetri)}`,
            }))}
            value={form.estimate.year}
            onChange={form.selectProductionYear}
          />
        </Card>
      )}
      <ChipGroup
        label={t('vehicle.fuel')}
        options={options.fuels}
        value={values.fuel}
        onChange={(fuel) => changeCar({ fuel })}
      />
      <SegmentedControl
        label={t('vehicle.steeringSide')}
        options={options.steeringSides}
        value={values.steeringSide}
        onChange={(steeringSide) => changeCar({ steeringSide })}
      />
      <AppText variant="caption" color="textSecondary">
        {t('customs.convertedHint')}
      </AppText>
      <DateField
        label={t('customs.importDate')}
        value={values.importDate}
        minDate={FIRST_IMPORT_DATE}
        onChange={form.changeImportDate}
      />
      <PickerSheet
        label={t('garage.title')}
        {...garageOptions}
        value={values.vehicleId}
        isVisible={isChoosingVehicle}
        onChange={selectVehicle}
        onClose={() => setIsChoosingVehicle(false)}
      />
    </>
  )
}

const styles = StyleSheet.create({
  question: { gap: SPACING.sm },
})

export default CustomsFields
