import type { Feature } from 'geojson'
import { useMemo } from 'react'
import type { MapOverlay } from '@/adapters/mapView/MapView'
import { ROAD_NUMBER_LAYER_ID } from '@/domain/mapStyle/labelLayers'
import {
  createCurrentSectionFeatures,
  createMarkerFeatures,
  createOtherSectionFeatures,
  createPositionFeatures,
  getSectionStartM,
  type MapMarker,
  type MapPosition,
} from '@/domain/mapStyle/overlayFeatures'
import { createMarkerLayers, createPositionLayers, createRouteLayers } from '@/domain/mapStyle/overlayLayers'
import type { MapPalette } from '@/domain/mapStyle/palettes'
import { createTurnArrowFeatures, createTurnArrowLayers } from '@/domain/mapStyle/turnArrow'
import type { DrivingRoute, Maneuver } from '@/domain/routing/DrivingRoute'

export interface MapContent {
  route?: DrivingRoute | null
  /** The route is grey up to this distance. */
  drivenDistanceM?: number
  /** Drawn as an arrow on the route. */
  nextManeuver?: Maneuver
  markers?: readonly MapMarker[]
  position?: MapPosition | null
  /** Called with an index into `markers`. Memoize it with `useCallback`. */
  onPressMarker?: (markerIndex: number) => void
}

export const useMapOverlays = (
  { route, drivenDistanceM = 0, nextManeuver, markers, position, onPressMarker }: MapContent,
  palette: MapPalette,
): MapOverlay[] => {
  const layers = useMemo(
    () => ({
      route: createRouteLayers('route', palette),
      routeSection: createRouteLayers('route-section', palette),
      turnArrow: createTurnArrowLayers('turn-arrow'),
      markers: createMarkerLayers('markers'),
      position: createPositionLayers('position'),
    }),
    [palette],
  )

  const line = route?.geometry
  const sectionStartM = getSectionStartM(drivenDistanceM)
  const otherSections = useMemo(() => createOtherSectionFeatures(line, sectionStartM), [line, sectionStartM])
  const currentSection = useMemo(() => createCurrentSectionFeatures(line, drivenDistanceM), [line, drivenDistanceM])
  const turnArrow = useMemo(() => createTurnArrowFeatures(route, nextManeuver), [route, nextManeuver])
  const markerFeatures = useMemo(() => createMarkerFeatures(markers), [markers])
  const positionFeatures = useMemo(() => createPositionFeatures(position), [position])
  const handleMarkerPress = useMemo(
    () => onPressMarker && (({ properties }: Feature) => onPressMarker(Number(properties?.markerIndex))),
    [onPressMarker],
  )

  return [
    { sourceId: 'route', data: otherSections, layers: layers.route, beforeLayerId: ROAD_NUMBER_LAYER_ID },
    {
      sourceId: 'route-section',
      data: currentSection,
      layers: layers.routeSection,
      beforeLayerId: ROAD_NUMBER_LAYER_ID,
    },
    { sourceId: 'turn-arrow', data: turnArrow, layers: layers.turnArrow },
    { sourceId: 'markers', data: markerFeatures, layers: layers.markers, onPressFeature: handleMarkerPress },
    { sourceId: 'position', data: positionFeatures, layers: layers.position },
  ]
}
