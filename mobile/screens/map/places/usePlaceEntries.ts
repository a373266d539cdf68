import { useStore } from 'zustand'
import type { IconName } from '@/components/Icon'
import { useStores } from '@/context/RuntimeContext'
import type { Destination } from '@/domain/destinations/destination'
import { PLACE_KINDS, type Place, type PlaceKind } from '@/domain/destinations/place'
import { useLocale } from '@/hooks/useLocale'
import { toPlaceDestination } from '@/lang/formatDestination'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { PLACE_ICONS } from '../appearance'

interface PlaceEntry {
  key: string
  icon: IconName
  label: string
  /** Null for a home or work place that is not set. */
  destination: Destination | null
  editPlace: () => void
}

/** Lists home and work, whether they are set or not, and then the custom places. */
export const usePlaceEntries = (): { entries: PlaceEntry[]; addPlace: () => void } => {
  const locale = useLocale()
  const navigation = useAppNavigation()
  const places = useStore(useStores().places, (state) => state.places)

  const addPlace = (kind: PlaceKind): void => navigation.navigate('MapSearch', { target: { role: 'place', kind } })

  const toEntry = (place: Place): PlaceEntry => {
    const destination = toPlaceDestination(locale, place)
    const editPlace = (): void => navigation.navigate('PlaceForm', { placeId: place.id })
    return { key: place.id, icon: PLACE_ICONS[place.kind], label: destination.label, destination, editPlace }
  }

  const entries = PLACE_KINDS.flatMap((kind): PlaceEntry[] => {
    const placesOfKind = places.filter((place) => place.kind === kind)
    if (kind === 'custom' || placesOfKind.length > 0) {
      return placesOfKind.map(toEntry)
    }
    const label = locale.t(`map.${kind}`)
    return [{ key: kind, icon: PLACE_ICONS[kind], label, destination: null, editPlace: () => addPlace(kind) }]
  })

  return { entries, addPlace: () => addPlace('custom') }
}
