import { useCallback, useMemo, useState } from 'react'
import type { MapCamera } from '@/adapters/mapView/MapView'
import type { MapOptions } from '@/components/map/MapCanvas'
import type { Destination } from '@/domain/destinations/destination'
import { getBounds } from '@/domain/geo/bounds'
import { getReliableCourseDeg } from '@/domain/guidance/LocationFix'
import type { MapMarker } from '@/domain/mapStyle/overlayFeatures'
import { getPoint } from '@/domain/routing/routeGeometry'
import type { RouteResult } from '@/domain/routing/Router'
import { useCurrentPosition } from '@/hooks/useCurrentPosition'
import { useNow } from '@/hooks/useNow'
import type { MapPackState } from '@/stores/mapPack/mapPackStore'
import { useMapPackQuery } from '../useMapPackQuery'
import { useOriginFix } from '../useOriginFix'

const DESTINATION_ZOOM = 13
/** Wide enough to show the border or the occupation line. */
const NO_ROUTE_ZOOM = 7.5

export type Preview = RouteResult | { status: 'loading' | 'noOrigin' | 'failed' }

interface RoutePreviewState {
  preview: Preview
  mapOptions: MapOptions
  resetCamera: () => void
  retryQuery: () => void
}

/** Builds the route again when the car has moved, and each minute for the arrival time. */
export const useRoutePreview = (destination: Destination, start?: Destination): RoutePreviewState => {
  const { fix } = useCurrentPosition()
  const originFix = useOriginFix(fix)
  const departureTimeMs = useNow().getTime()
  const [isCameraFree, setIsCameraFree] = useState(false)
  const target = destination.coordinate
  const origin = start?.coordinate ?? originFix?.location
  const headingDeg = (start || !originFix ? null : getReliableCourseDeg(originFix)) ?? undefined

  const findRoute = useCallback(
    async ({ getRouter }: MapPackState): Promise<Preview> => {
      const router = await getRouter()
      const result = router.findRoute({ origin: origin ?? target, destination: target, departureTimeMs, headingDeg })
      if (origin) {
        return result
      }
      // A route from the destination to itself tells whether any start could reach it.
      const isRefused = result.status === 'noRoute' && result.reason !== 'notConnected'
      return isRefused ? { ...result, endpoint: 'destination' } : { status: 'noOrigin' }
    },
    [origin, target, departureTimeMs, headingDeg],
  )
  const { status, value, retryQuery } = useMapPackQuery(findRoute)

  const camera = useMemo((): MapCamera => {
    if (value?.status !== 'found') {
      return { mode: 'center', center: target, zoom: value?.status === 'noRoute' ? NO_ROUTE_ZOOM : DESTINATION_ZOOM }
    }
    const { geometry } = value.route
    return { mode: 'fit', bounds: getBounds(geometry.lats.map((_, index) => getPoint(geometry, index)).concat(target)) }
  }, [value, target])

  const markers = useMemo(
    (): MapMarker[] => [
      ...(start ? [{ kind: 'start', coordinate: start.coordinate } as const] : []),
      { kind: 'destination', coordinate: target },
    ],
    [start, target],
  )

  return {
    preview: value ?? { status: status === 'failed' ? 'failed' : 'loading' },
    resetCamera: () => setIsCameraFree(false),
    retryQuery,
    mapOptions: {
      camera: isCameraFree ? null : camera,
      route: value?.status === 'found' ? value.route : undefined,
      markers,
      position: fix && { coordinate: fix.location, headingDeg: getReliableCourseDeg(fix) },
      onUserPan: () => setIsCameraFree(true),
    },
  }
}
