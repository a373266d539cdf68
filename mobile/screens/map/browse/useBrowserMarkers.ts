import { useCallback, useMemo } from 'react'
import { useStore } from 'zustand'
import type { MapContent } from '@/components/map/useMapOverlays'
import { useStores } from '@/context/RuntimeContext'
import type { Destination } from '@/domain/destinations/destination'
import type { LatLon } from '@/domain/geo/LatLon'
import type { SearchResult } from '@/domain/mapSearch/MapSearch'
import type { MapMarker } from '@/domain/mapStyle/overlayFeatures'
import { useLocale } from '@/hooks/useLocale'
import { toPlaceDestination, toResultDestination } from '@/lang/formatDestination'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { PLACE_MARKERS } from '../appearance'

type BrowserMarker = MapMarker & { destination?: Destination }

const createMarker = (kind: MapMarker['kind'], destination: Destination): BrowserMarker => ({
  kind,
  coordinate: destination.coordinate,
  destination,
})

/** Marks the saved places, `sites` and `pin`. A press on a place or a site opens the route to it. */
export const useBrowserMarkers = (
  sites: SearchResult[] | null,
  pin: LatLon | null,
): Pick<MapContent, 'markers' | 'onPressMarker'> => {
  const locale = useLocale()
  const navigation = useAppNavigation()
  const places = useStore(useStores().places, (state) => state.places)

  const markers = useMemo(
    (): BrowserMarker[] => [
      ...places.map((place) => createMarker(PLACE_MARKERS[place.kind], toPlaceDestination(locale, place))),
      ...(sites ?? []).map((site) => createMarker('result', toResultDestination(locale, site))),
      ...(pin ? [{ kind: 'destination', coordinate: pin } as const] : []),
    ],
    [locale, places, sites, pin],
  )

  const onPressMarker = useCallback(
    (markerIndex: number) => {
      const destination = markers.at(markerIndex)?.destination
      if (destination) {
        navigation.navigate('RoutePreview', { destination })
      }
    },
    [navigation, markers],
  )

  return { markers, onPressMarker }
}
