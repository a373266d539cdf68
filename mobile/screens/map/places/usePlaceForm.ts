import { zodResolver } from '@hookform/resolvers/zod'
import { useEffect, useState } from 'react'
import { useForm, type UseFormReturn } from 'react-hook-form'
import { useStores } from '@/context/RuntimeContext'
import {
  listAvailableKinds,
  MAX_PLACE_LABEL_LENGTH,
  placeFormSchema,
  type Place,
  type PlaceDetails,
  type PlaceFormValues,
  type PlaceKind,
} from '@/domain/destinations/place'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { formatAddress } from '@/lang/formatDestination'
import type { RootStackParams } from '@/navigation/routeTypes'
import { useAppNavigation } from '@/navigation/useAppNavigation'

interface PlaceFormControls {
  form: UseFormReturn<PlaceFormValues, unknown, PlaceDetails>
  /** The place being edited, or undefined for a new one. */
  place: Place | undefined
  availableKinds: PlaceKind[]
  savePlace: () => void
  isSaving: boolean
}

export const usePlaceForm = ({
  placeId,
  kind = 'custom',
  location,
}: RootStackParams['PlaceForm']): PlaceFormControls => {
  const navigation = useAppNavigation()
  const placesStore = useStores().places
  const [places] = useState(() => placesStore.getState().places)
  const place = places.find(({ id }) => id === placeId)

  const form = useForm<PlaceFormValues, unknown, PlaceDetails>({
    resolver: zodResolver(placeFormSchema),
    defaultValues: place
      ? { kind: place.kind, label: place.label, location: { detail: place.detail, coordinate: place.coordinate } }
      : { kind, label: location?.label.slice(0, MAX_PLACE_LABEL_LENGTH) ?? '' },
  })

  // Search and the point picker return their choice in the route's `location`.
  useEffect(() => {
    if (location) {
      const value = { detail: formatAddress(location), coordinate: location.coordinate }
      form.setValue('location', value, { shouldDirty: place !== undefined })
    }
  }, [form, location, place])

  const [savePlace, isSaving] = useAsyncAction(
    form.handleSubmit(async (details) => {
      await placesStore.getState().savePlace(details, place?.id)
      navigation.goBack()
    }),
  )

  return { form, place, availableKinds: listAvailableKinds(places, placeId), savePlace, isSaving }
}
