import { useState, type ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import ActionButton from '@/components/ActionButton'
import DiscardGuard from '@/components/forms/DiscardGuard'
import ScrollScreen from '@/components/layout/ScrollScreen'
import SegmentedControl from '@/components/SegmentedControl'
import StateCard from '@/components/states/StateCard'
import VehicleArtwork from '@/components/vehicleArtwork/VehicleArtwork'
import { useLocale } from '@/hooks/useLocale'
import { useVehicle } from '@/hooks/useVehicles'
import type { ScreenProps } from '@/navigation/routeTypes'
import DecodeResultCard from './DecodeResultCard'
import IdentifierField from './IdentifierField'
import { useVehicleForm } from './useVehicleForm'
import VehicleFields from './VehicleFields'

const VehicleFormScreen = ({ route }: ScreenProps<'VehicleForm'>): ReactElement => {
  const { t } = useLocale()
  const vehicle = useVehicle(route.params?.vehicleId)
  const { form, decodeResult, decodeText, saveVehicle, isSaving } = useVehicleForm(vehicle)
  const identifierText = useWatch({ control: form.control, name: 'identifier' })
  const [isManualEntry, setIsManualEntry] = useState(false)

  const isDecoded = decodeResult?.text === identifierText
  const showsFields = isManualEntry || vehicle !== undefined || decodeResult !== null
  const entryOptions = [
    { value: false, label: t('vehicleForm.identifier') },
    { value: true, label: t('vehicleForm.enterDetails') },
  ]

  return (
    <ScrollScreen
      title={t(vehicle ? 'vehicleForm.editTitle' : 'garage.addVehicle')}
      footer={showsFields && <ActionButton label={t('vehicleForm.save')} isBusy={isSaving} onPress={saveVehicle} />}
    >
      {!vehicle && (
        <SegmentedControl
          label={t('garage.addVehicle')}
          options={entryOptions}
          value={isManualEntry}
          onChange={setIsManualEntry}
        />
      )}
      {(!isManualEntry || identifierText !== '') && <IdentifierField form={form} onDecode={decodeText} />}
      {!isManualEntry && !isDecoded && (
        <ActionButton
          label={t('vehicleForm.decode')}
          variant={showsFields ? 'outlined' : 'filled'}
          onPress={() => decodeText(identifierText)}
        />
      )}
      {!isManualEntry && isDecoded && <DecodeResultCard form={form} result={decodeResult} />}
      {showsFields ? (
        <VehicleFields form={form} />
      ) : (
        <StateCard
          artwork={<VehicleArtwork bodyType="suv" paint="silver" width={200} />}
          title={t('vehicleForm.hintTitle')}
          message={t('vehicleForm.hintMessage')}
        />
      )}
      <DiscardGuard hasUnsavedChanges={form.formState.isDirty && !isSaving} />
    </ScrollScreen>
  )
}

export default VehicleFormScreen
