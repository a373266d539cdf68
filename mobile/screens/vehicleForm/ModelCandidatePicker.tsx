import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import AppText from '@/components/AppText'
import ChipGroup from '@/components/ChipGroup'
import { SPACING } from '@/config/theme.config'
import { useDependencies } from '@/context/RuntimeContext'
import { listModels } from '@/domain/vehicle/catalog/modelCatalog'
import type { DecodedVehicle } from '@/domain/vehicle/decodedVehicle'
import { useColors } from '@/hooks/useColors'
import { useLocale } from '@/hooks/useLocale'
import type { VehicleForm } from './useVehicleForm'

interface ModelCandidatePickerProps {
  form: VehicleForm
  decoded: DecodedVehicle
}

/** Asks which model the car is, when several share its code. */
const ModelCandidatePicker = ({ form, decoded }: ModelCandidatePickerProps): ReactElement | null => {
  const colors = useColors()
  const { t } = useLocale()
  const { loadVinTables } = useDependencies()
  const selectedModel = useWatch({ control: form.control, name: 'model' })
  const { make, modelCandidates } = decoded
  if (!make || !modelCandidates) {
    return null
  }

  const selectModel = (model: string): void => {
    const bodyType =
      decoded.bodyType ?? listModels(loadVinTables(), make).find((entry) => entry.model === model)?.bodyType
    form.setValue('make', make)
    form.setValue('model', model, { shouldDirty: true, shouldValidate: true })
    if (bodyType) {
      form.setValue('bodyType', bodyType)
    }
  }

  return (
    <View style={[styles.picker, { borderColor: colors.outline }]}>
      <View>
        <AppText variant="bodyStrong">{t('vehicleForm.chooseModel')}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('vehicleForm.chooseModelHint')}
        </AppText>
      </View>
      <ChipGroup
        label={t('vehicleForm.chooseModel')}
        options={modelCandidates.map((model) => ({ value: model, label: model }))}
        value={selectedModel}
        onChange={selectModel}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.sm, marginTop: SPACING.md, paddingTop: SPACING.md, borderTopWidth: 1 },
})

export default ModelCandidatePicker
