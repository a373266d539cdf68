import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import type { MapPadding } from '@/adapters/mapView/MapView'
import { SPACING } from '@/config/theme.config'
import { useStores } from '@/context/RuntimeContext'
import { getTripProgress } from '@/domain/guidance/tripProgress'
import GuidanceMap from '@/screens/guidance/GuidanceMap'
import RoadNotices from '@/screens/guidance/RoadNotices'
import SpeedPanel from '@/screens/guidance/SpeedPanel'

interface TripMapProps {
  padding: MapPadding
}

/** A point is much larger in a car than on a phone: the smallest CarPlay screen is 400 by 240 points. */
const OVERLAY_SCALE = 0.7

const TripMap = ({ padding }: TripMapProps): ReactElement => {
  const { carScreen, trip } = useStores()
  const guidance = useStore(trip, (state) => state.guidance)
  const isOverview = useStore(carScreen, (state) => state.isOverview)
  const cameraOffset = useStore(carScreen, (state) => state.cameraOffset)
  const progress = guidance && getTripProgress(guidance)

  return (
    <>
      <GuidanceMap
        mode={isOverview ? 'overview' : 'follow'}
        progress={progress}
        padding={padding}
        cameraOffset={cameraOffset}
      />
      {guidance && progress && (
        <View style={[styles.overlay, padding]}>
          <View style={[styles.corner, styles.topRight]}>
            <RoadNotices guidance={guidance} warning={progress.warning} isForegroundOnly={false} />
          </View>
          <View style={[styles.corner, styles.bottomRight]}>
            <SpeedPanel progress={progress} />
          </View>
        </View>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', margin: SPACING.sm },
  corner: { position: 'absolute', right: 0, transform: [{ scale: OVERLAY_SCALE }] },
  topRight: { top: 0, bottom: 0, transformOrigin: 'right top' },
  bottomRight: { bottom: SPACING.md, transformOrigin: 'right bottom' },
})

export default TripMap
