import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { GEORGIA_CAMERA, type MapCamera } from '@/adapters/mapView/MapView'
import Card from '@/components/Card'
import OfflineMap from '@/components/map/OfflineMap'
import { getBounds } from '@/domain/geo/bounds'
import type { MapMarker } from '@/domain/mapStyle/overlayFeatures'
import { STREET_ZOOM } from '../appearance'

interface MapCardProps {
  markers: MapMarker[]
}

const frameMarkers = (markers: MapMarker[]): MapCamera => {
  const points = markers.map(({ coordinate }) => coordinate)
  if (points.length === 0) {
    return GEORGIA_CAMERA
  }
  return points.length === 1
    ? { mode: 'center', center: points[0], zoom: STREET_ZOOM }
    : { mode: 'fit', bounds: getBounds(points) }
}

/** A still map that frames `markers`. */
const MapCard = ({ markers }: MapCardProps): ReactElement => (
  <Card style={styles.card}>
    <OfflineMap camera={frameMarkers(markers)} markers={markers} />
  </Card>
)

const styles = StyleSheet.create({
  card: { height: 190, overflow: 'hidden', pointerEvents: 'none' },
})

export default MapCard
