import { useMemo, type ReactElement } from 'react'
import { useStore } from 'zustand'
import type { MapCamera } from '@/adapters/mapView/MapView'
import type { MapOptions } from '@/components/map/MapCanvas'
import OfflineMap from '@/components/map/OfflineMap'
import { useStores } from '@/context/RuntimeContext'
import { getFollowZoom, getRemainingBounds } from '@/domain/guidance/mapFraming'
import type { TripProgress } from '@/domain/guidance/tripProgress'
import type { MapMarker } from '@/domain/mapStyle/overlayFeatures'
import type { HazardType } from '@/domain/routing/DrivingRoute'
import type { MapMode } from './useMapMode'

interface GuidanceMapProps extends Pick<MapOptions, 'cameraOffset' | 'control' | 'onUserPan' | 'padding'> {
  mode: MapMode
  progress: TripProgress | null
}

const ARRIVAL_ZOOM = 16

const HAZARD_MARKERS: Partial<Record<HazardType, MapMarker['kind']>> = {
  speedCamera: 'camera',
  levelCrossing: 'crossing',
  speedBump: 'bump',
}

const GuidanceMap = ({ mode, progress, ...mapOptions }: GuidanceMapProps): ReactElement => {
  const { trip, guidance, arrival } = useStore(useStores().trip)
  const route = guidance?.route
  const destination = (trip ?? arrival)?.destination
  const isOverview = mode === 'overview'
  // The overview is framed again after each kilometre, not after each fix.
  const drivenKm = Math.floor((guidance?.distanceM ?? 0) / 1000)
  const overviewBounds = useMemo(
    () => (route && isOverview ? getRemainingBounds(route, drivenKm * 1000) : null),
    [route, isOverview, drivenKm],
  )

  const markers = useMemo((): MapMarker[] => {
    const hazards = route && !isOverview ? route.hazards : []
    const hazardMarkers = hazards.flatMap(({ type, location }) => {
      const kind = HAZARD_MARKERS[type]
      return kind ? [{ kind, coordinate: location }] : []
    })
    return destination ? [...hazardMarkers, { kind: 'destination', coordinate: destination.coordinate }] : []
  }, [route, isOverview, destination])

  const getCamera = (): MapCamera | null => {
    if (arrival) {
      return { mode: 'center', center: arrival.location, zoom: ARRIVAL_ZOOM }
    }
    if (progress && mode === 'follow') {
      return {
        mode: 'follow',
        center: progress.location,
        headingDeg: progress.headingDeg,
        zoom: getFollowZoom(progress),
      }
    }
    return overviewBounds && { mode: 'fit', bounds: overviewBounds }
  }

  return (
    <OfflineMap
      {...mapOptions}
      camera={getCamera()}
      route={route}
      drivenDistanceM={guidance?.distanceM}
      nextManeuver={progress?.maneuver}
      markers={markers}
      position={
        progress
          ? { coordinate: progress.location, headingDeg: progress.headingDeg, isEstimated: guidance?.signal !== 'good' }
          : undefined
      }
    />
  )
}

export default GuidanceMap
