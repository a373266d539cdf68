import { useMemo, useState, type ReactElement } from 'react'
import { useWatch } from 'react-hook-form'
import ActionButton from '@/components/ActionButton'
import DiscardGuard from '@/components/forms/DiscardGuard'
import FormChipGroup from '@/components/forms/FormChipGroup'
import FormTextField from '@/components/forms/FormTextField'
import PressableField from '@/components/forms/PressableField'
import ScrollScreen from '@/components/layout/ScrollScreen'
import DeleteDialog from '@/components/overlays/DeleteDialog'
import { useStores } from '@/context/RuntimeContext'
import { MAX_PLACE_LABEL_LENGTH, type PlaceFormValues } from '@/domain/destinations/place'
import type { MapMarker } from '@/domain/mapStyle/overlayFeatures'
import { useLocale } from '@/hooks/useLocale'
import type { ScreenProps } from '@/navigation/routeTypes'
import MapCard from './MapCard'
import { usePlaceForm } from './usePlaceForm'

const PlaceFormScreen = ({ route, navigation }: ScreenProps<'PlaceForm'>): ReactElement => {
  const { t } = useLocale()
  const { places } = useStores()
  const { form, place, availableKinds, savePlace, isSaving } = usePlaceForm(route.params)
  const { control } = form
  const kind = useWatch({ control, name: 'kind' })
  const location: PlaceFormValues['location'] | undefined = useWatch({ control, name: 'location' })
  const coordinate = location?.coordinate
  const markers = useMemo((): MapMarker[] => (coordinate ? [{ kind: 'destination', coordinate }] : []), [coordinate])
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false)

  return (
    <ScrollScreen
      title={t(place ? 'map.editPlace' : 'map.newPlace')}
      footer={<ActionButton label={t('map.savePlace')} isBusy={isSaving} onPress={savePlace} />}
    >
      <MapCard markers={markers} />
      <PressableField
        label={t('map.placeAddress')}
        text={location?.detail ?? ''}
        icon="magnify"
        onPress={() => navigation.push('MapSearch', { target: { role: 'place', kind } })}
      />
      {availableKinds.length > 1 && (
        <FormChipGroup
          control={control}
          name="kind"
          label={t('map.saveAs')}
          options={availableKinds.map((value) => ({ value, label: t(`map.${value}`) }))}
        />
      )}
      {kind === 'custom' && (
        <FormTextField
          control={control}
          name="label"
          label={t('map.placeName')}
          maxLength={MAX_PLACE_LABEL_LENGTH}
          selectTextOnFocus
          errorMessage={t('common.required')}
        />
      )}
      {place && (
        <ActionButton
          label={t('map.deletePlace')}
          icon="trash-can-outline"
          variant="dangerOutlined"
          onPress={() => setIsConfirmingDeletion(true)}
        />
      )}
      {place && isConfirmingDeletion && (
        <DeleteDialog
          title={t('map.deletePlaceTitle')}
          message={t('map.deletePlaceMessage')}
          onDelete={() => places.getState().deletePlace(place.id)}
          onClose={() => setIsConfirmingDeletion(false)}
          onDeleted={navigation.goBack}
        />
      )}
      <DiscardGuard hasUnsavedChanges={form.formState.isDirty && !isSaving && !isConfirmingDeletion} />
    </ScrollScreen>
  )
}

export default PlaceFormScreen
