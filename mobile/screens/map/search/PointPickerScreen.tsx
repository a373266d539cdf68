import { useMemo, useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { GEORGIA_CAMERA, type MapCamera } from '@/adapters/mapView/MapView'
import { SPACING } from '@/config/theme.config'
import type { LatLon } from '@/domain/geo/LatLon'
import type { MapMarker } from '@/domain/mapStyle/overlayFeatures'
import { useCurrentPosition } from '@/hooks/useCurrentPosition'
import { useLocale } from '@/hooks/useLocale'
import type { ScreenProps } from '@/navigation/routeTypes'
import { STREET_ZOOM } from '../appearance'
import FloatingButton from '@/components/map/FloatingButton'
import MapFrame from '../layout/MapFrame'
import MapPanel from '../layout/MapPanel'
import PanelHeader from '../layout/PanelHeader'
import { useOriginFix } from '../useOriginFix'
import PickedPointPanel from './PickedPointPanel'

const PointPickerScreen = ({ route, navigation }: ScreenProps<'PointPicker'>): ReactElement => {
  const { t } = useLocale()
  const origin = useOriginFix(useCurrentPosition().fix)?.location
  const [coordinate, setCoordinate] = useState<LatLon | null>(null)
  const [hasPanned, setHasPanned] = useState(false)
  const markers = useMemo((): MapMarker[] => (coordinate ? [{ kind: 'destination', coordinate }] : []), [coordinate])
  const initialCamera: MapCamera = origin ? { mode: 'center', center: origin, zoom: STREET_ZOOM } : GEORGIA_CAMERA

  return (
    <MapFrame
      camera={hasPanned || coordinate ? null : initialCamera}
      markers={markers}
      position={origin && { coordinate: origin }}
      onPress={setCoordinate}
      onLongPress={setCoordinate}
      onUserPan={() => setHasPanned(true)}
      header={
        <FloatingButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} style={styles.back} />
      }
    >
      {coordinate ? (
        <PickedPointPanel coordinate={coordinate} target={route.params.target} />
      ) : (
        <MapPanel
          header={<PanelHeader icon="gesture-tap" title={t('map.chooseOnMap')} message={t('map.pickHint')} />}
        />
      )}
    </MapFrame>
  )
}

const styles = StyleSheet.create({
  back: { margin: SPACING.md },
})

export default PointPickerScreen
