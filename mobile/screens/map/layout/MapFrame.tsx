import { useIsFocused } from '@react-navigation/native'
import { StatusBar } from 'expo-status-bar'
import { useMemo, useState, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import type { MapOptions } from '@/components/map/MapCanvas'
import OfflineMap from '@/components/map/OfflineMap'
import { useColors, useIsDarkMode } from '@/hooks/useColors'
import { useLayoutHeight } from '@/hooks/useLayoutHeight'
import { PanelSpaceContext } from './MapPanel'

interface MapFrameProps extends Omit<MapOptions, 'padding'> {
  /** Floats below the status bar. */
  header: ReactNode
  /** A MapPanel. */
  children: ReactNode
}

/** A marker stands above its point. */
const MARKER_CLEARANCE = 24

/** A screen that the map fills from edge to edge. */
const MapFrame = ({ header, children, ...mapOptions }: MapFrameProps): ReactElement => {
  const colors = useColors()
  const isDarkMode = useIsDarkMode()
  const isFocused = useIsFocused()
  const insets = useSafeAreaInsets()
  const [frameHeight, measureFrame] = useLayoutHeight()
  const [headerHeight, measureHeader] = useLayoutHeight()
  const [collapsedHeight, setCollapsedHeight] = useState(0)
  const maxHeight = frameHeight - headerHeight
  const panelSpace = useMemo(() => ({ maxHeight, setCollapsedHeight }), [maxHeight])

  return (
    <View onLayout={measureFrame} style={[styles.frame, { backgroundColor: colors.background }]}>
      {isFocused && <StatusBar style={isDarkMode ? 'light' : 'dark'} />}
      <OfflineMap
        {...mapOptions}
        padding={{ top: headerHeight + MARKER_CLEARANCE, right: 0, bottom: collapsedHeight, left: 0 }}
      />
      <View onLayout={measureHeader} style={[styles.header, { paddingTop: insets.top }]}>
        {header}
      </View>
      <View style={styles.panel}>
        <PanelSpaceContext value={panelSpace}>{children}</PanelSpaceContext>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  header: { pointerEvents: 'box-none' },
  panel: { position: 'absolute', right: 0, bottom: 0, left: 0 },
})

export default MapFrame
