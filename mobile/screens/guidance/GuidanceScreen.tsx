import { useIsFocused, usePreventRemove } from '@react-navigation/native'
import { StatusBar } from 'expo-status-bar'
import { useEffect, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from 'zustand'
import { useFloatingSurface } from '@/components/map/useFloatingSurface'
import { RADIUS, SPACING } from '@/config/theme.config'
import { useRuntime } from '@/context/RuntimeContext'
import { getTripProgress } from '@/domain/guidance/tripProgress'
import { useColors } from '@/hooks/useColors'
import { useLayoutHeight } from '@/hooks/useLayoutHeight'
import type { ScreenProps } from '@/navigation/routeTypes'
import ArrivalSummary from './ArrivalSummary'
import EndTripDialog from './EndTripDialog'
import GuidanceMap from './GuidanceMap'
import ManeuverBanner from './ManeuverBanner'
import MapModeButton from './MapModeButton'
import MuteButton from './MuteButton'
import RoadNotices from './RoadNotices'
import SpeedPanel from './SpeedPanel'
import TripBar from './TripBar'
import TripSheet from './TripSheet'
import { useMapMode } from './useMapMode'

const MIN_MOVING_SPEED_KMH = 7

const GuidanceScreen = ({ navigation }: ScreenProps<'Guidance'>): ReactElement => {
  const { dependencies, stores } = useRuntime()
  const colors = useColors()
  const surface = useFloatingSurface()
  const insets = useSafeAreaInsets()
  const isFocused = useIsFocused()
  const { trip, guidance, arrival, isForegroundOnly, dismissArrival } = useStore(stores.trip)
  const [openDialog, setOpenDialog] = useState<'details' | 'endTrip' | null>(null)
  const closeDialog = (): void => setOpenDialog(null)
  const [bannerHeight, measureBanner] = useLayoutHeight()
  const [panelHeight, measurePanel] = useLayoutHeight()
  const progress = guidance && getTripProgress(guidance)
  const [mapMode, setMapMode] = useMapMode((progress?.speedKmh ?? 0) >= MIN_MOVING_SPEED_KMH)
  const isDriving = guidance !== null
  const isFinished = !isDriving && !arrival
  const topMargin = insets.top + SPACING.sm

  usePreventRemove(!isFinished, () => (isDriving ? setOpenDialog('endTrip') : dismissArrival()))

  useEffect(() => (isDriving ? dependencies.keepScreenAwake() : undefined), [dependencies, isDriving])

  useEffect(() => {
    if (isFinished && isFocused) {
      navigation.popTo('Tabs', { screen: 'Map' })
    }
  }, [navigation, isFinished, isFocused])

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      {isFocused && <StatusBar style="auto" />}
      <GuidanceMap
        mode={mapMode}
        progress={progress}
        padding={{ top: topMargin + (isDriving ? bannerHeight : 0), right: 0, bottom: panelHeight, left: 0 }}
        control={isDriving && <MapModeButton mode={mapMode} onChangeMode={setMapMode} />}
        onUserPan={() => setMapMode('free')}
      />
      {guidance && progress && (
        <View style={[styles.overlay, { paddingTop: topMargin }]}>
          <View onLayout={measureBanner}>
            <ManeuverBanner guidance={guidance} progress={progress} />
          </View>
          <View style={styles.noticeRow}>
            <RoadNotices guidance={guidance} warning={progress.warning} isForegroundOnly={isForegroundOnly} />
            <MuteButton />
          </View>
          <SpeedPanel progress={progress} />
        </View>
      )}
      <View onLayout={measurePanel} style={[styles.panel, surface, { paddingBottom: insets.bottom }]}>
        {progress && (
          <TripBar
            progress={progress}
            onOpenDetails={() => setOpenDialog('details')}
            onEnd={() => setOpenDialog('endTrip')}
          />
        )}
        {arrival && <ArrivalSummary arrival={arrival} onDone={dismissArrival} />}
      </View>
      {trip && guidance && progress && (
        <TripSheet
          destination={trip.destination}
          guidance={guidance}
          progress={progress}
          isVisible={openDialog === 'details'}
          onClose={closeDialog}
        />
      )}
      <EndTripDialog isVisible={openDialog === 'endTrip' && isDriving} onClose={closeDialog} />
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'flex-end' },
  overlay: { flex: 1, gap: SPACING.md, padding: SPACING.md, paddingBottom: SPACING.xl, pointerEvents: 'box-none' },
  noticeRow: { flex: 1, flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md, pointerEvents: 'box-none' },
  panel: {
    maxHeight: '75%',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
})

export default GuidanceScreen
