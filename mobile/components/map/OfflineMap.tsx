import { useState, type ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useStore } from 'zustand'
import { useStores } from '@/context/RuntimeContext'
import type { MapSize } from './getCameraMove'
import MapCanvas, { type MapOptions } from './MapCanvas'

/** The installed map, in the app's language and theme. It fills its parent, and is empty without a usable pack. */
const OfflineMap = (options: MapOptions): ReactElement | null => {
  const installation = useStore(useStores().mapPack, ({ status, installed }) => (status === 'ready' ? installed : null))
  const windowSize = useWindowDimensions()
  const [layoutSize, setLayoutSize] = useState<MapSize | null>(null)

  return (
    installation && (
      <View
        style={StyleSheet.absoluteFill}
        onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setLayoutSize(layout)}
      >
        <MapCanvas {...options} installation={installation} size={layoutSize ?? windowSize} />
      </View>
    )
  )
}

export default OfflineMap
