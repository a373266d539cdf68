import { useMemo, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { GEORGIA_CAMERA, type MapCamera, type MapPadding } from '@/adapters/mapView/MapView'
import type { MapOptions } from '@/components/map/MapCanvas'
import OfflineMap from '@/components/map/OfflineMap'
import { SPACING } from '@/config/theme.config'
import { useStores } from '@/context/RuntimeContext'
import { getReliableCourseDeg } from '@/domain/guidance/LocationFix'
import { getRemainingBounds } from '@/domain/guidance/mapFraming'
import { useLocale } from '@/hooks/useLocale'
import NoticePill from '@/screens/guidance/NoticePill'
import { STREET_ZOOM } from '@/screens/map/appearance'
import type { TripPlan } from '@/stores/carScreenStore'

interface IdleMapProps {
  plan: TripPlan | null
  padding: MapPadding
}

const getPreviewOptions = ({ destination, route }: TripPlan): MapOptions => ({
  camera: { mode: 'fit', bounds: getRemainingBounds(route, 0) },
  route,
  markers: [{ kind: 'destination', coordinate: destination.coordinate }],
})

/** The map outside guidance. It frames the route of `plan`, or else follows the car. */
const IdleMap = ({ plan, padding }: IdleMapProps): ReactElement => {
  const { t } = useLocale()
  const { carScreen, locationPermission } = useStores()
  const fix = useStore(carScreen, (state) => state.fix)
  const cameraOffset = useStore(carScreen, (state) => state.cameraOffset)
  const isLocationOff = useStore(locationPermission, ({ status }) => status !== null && status !== 'granted')
  const previewOptions = useMemo(() => plan && getPreviewOptions(plan), [plan])

  // A stopped car has no course, and keeps its last heading.
  const [headingDeg, setHeadingDeg] = useState(0)
  const courseDeg = fix && getReliableCourseDeg(fix)
  if (courseDeg !== null && courseDeg !== headingDeg) {
    setHeadingDeg(courseDeg)
  }
  const camera: MapCamera = fix
    ? { mode: 'follow', center: fix.location, headingDeg, zoom: STREET_ZOOM }
    : GEORGIA_CAMERA

  return (
    <>
      <OfflineMap
        camera={camera}
        cameraOffset={cameraOffset}
        padding={padding}
        position={fix && { coordinate: fix.location, headingDeg: courseDeg }}
        {...previewOptions}
      />
      {!fix && (
        <View style={[styles.overlay, padding]}>
          <NoticePill
            icon="crosshairs-question"
            label={t(isLocationOff ? 'common.locationDenied' : 'guidance.searching')}
          />
        </View>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', alignItems: 'flex-end', padding: SPACING.sm },
})

export default IdleMap
