import { useIsFocused } from '@react-navigation/native'
import { useCallback, useState } from 'react'
import { GEORGIA_CAMERA, type MapCamera } from '@/adapters/mapView/MapView'
import type { MapOptions } from '@/components/map/MapCanvas'
import { getBounds } from '@/domain/geo/bounds'
import { getDistanceM } from '@/domain/geo/distance'
import type { LatLon } from '@/domain/geo/LatLon'
import { getReliableCourseDeg } from '@/domain/guidance/LocationFix'
import type { NearbyCategory } from '@/domain/mapSearch/categories'
import type { SearchResult } from '@/domain/mapSearch/MapSearch'
import { useBackButton } from '@/hooks/useBackButton'
import { useCurrentPosition } from '@/hooks/useCurrentPosition'
import { useLocale } from '@/hooks/useLocale'
import type { MapPackState } from '@/stores/mapPack/mapPackStore'
import { STREET_ZOOM } from '../appearance'
import { useMapPackQuery, type QueryState } from '../useMapPackQuery'
import { useOriginFix } from '../useOriginFix'
import { useBrowserMarkers } from './useBrowserMarkers'

const NEARBY_RESULT_COUNT = 15
/** The camera shows the position, the nearest site, and the next few sites that are within a short drive. */
const FRAMED_RESULT_COUNT = 4
const MAX_FRAMED_DISTANCE_M = 10_000

/** `position` is `overview` after a press on the my-location button. */
export type MapMode =
  { name: 'overview' | 'position' } | { name: 'pin'; coordinate: LatLon } | { name: 'nearby'; category: NearbyCategory }

interface MapBrowserState {
  mode: MapMode
  changeMode: (mode: MapMode) => void
  closePanel: () => void
  origin: LatLon | null
  nearbySites: QueryState<SearchResult[]>
  mapOptions: MapOptions
}

export const useMapBrowser = (): MapBrowserState => {
  const { language } = useLocale()
  const isFocused = useIsFocused()
  const { fix } = useCurrentPosition()
  const origin = useOriginFix(fix)?.location ?? null
  const [mode, setMode] = useState<MapMode>({ name: 'overview' })
  const [isCameraFree, setIsCameraFree] = useState(false)

  const category = mode.name === 'nearby' ? mode.category : null
  const findNearbySites = useCallback(
    async ({ getSearch }: MapPackState) => {
      // Opening the index here also makes the first keystroke of a search instant.
      const search = await getSearch()
      return category && origin ? search.findNearest(category, { origin, language, limit: NEARBY_RESULT_COUNT }) : []
    },
    [category, origin, language],
  )
  const nearbySites = useMapPackQuery(findNearbySites)
  const sites = nearbySites.value
  const markerOptions = useBrowserMarkers(sites, mode.name === 'pin' ? mode.coordinate : null)

  const getCamera = (): MapCamera => {
    if (!origin) {
      return GEORGIA_CAMERA
    }
    const framedPoints = (sites ?? [])
      .slice(0, FRAMED_RESULT_COUNT)
      .map(({ coordinate }) => coordinate)
      .filter((point, index) => index === 0 || getDistanceM(origin, point) <= MAX_FRAMED_DISTANCE_M)
    return framedPoints.length > 0
      ? { mode: 'fit', bounds: getBounds([origin, ...framedPoints]) }
      : { mode: 'center', center: origin, zoom: STREET_ZOOM }
  }

  const changeMode = (nextMode: MapMode): void => {
    setMode(nextMode)
    setIsCameraFree(nextMode.name === 'pin')
  }
  const closePanel = (): void => setMode({ name: 'overview' })

  const hasOpenPanel = mode.name === 'pin' || mode.name === 'nearby'
  useBackButton(isFocused && hasOpenPanel, closePanel)

  const mapOptions: MapOptions = {
    camera: isCameraFree ? null : getCamera(),
    ...markerOptions,
    position: fix && { coordinate: fix.location, headingDeg: getReliableCourseDeg(fix) },
    onPress: mode.name === 'pin' ? closePanel : undefined,
    onLongPress: (coordinate) => changeMode({ name: 'pin', coordinate }),
    onUserPan: () => setIsCameraFree(true),
  }
  return { mode, changeMode, closePanel, origin, nearbySites, mapOptions }
}
