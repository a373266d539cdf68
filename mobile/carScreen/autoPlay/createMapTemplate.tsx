import {
  HybridAutoPlay,
  MapTemplate,
  useSafeAreaInsets,
  type ColorScheme,
  type RootComponentInitialProps,
} from '@iternio/react-native-auto-play'
import type { ReactElement } from 'react'
import { createStore, useStore } from 'zustand'
import { LIGHT_COLORS } from '@/config/theme.config'
import type { Runtime } from '@/runtime/createRuntime'
import type { SendCommand } from '../CarDisplay'
import CarSurface from '../surface/CarSurface'
import { createMapButtons } from './templates'

export const createMapTemplate = (runtime: Runtime, sendCommand: SendCommand, onDidAppear: () => void): MapTemplate => {
  // The root's `colorScheme` prop keeps the value that it had at connection.
  const changedColorScheme = createStore<ColorScheme | null>(() => null)

  const AutoPlayRoot = ({ colorScheme }: RootComponentInitialProps): ReactElement => {
    const { top, right, bottom, left } = useSafeAreaInsets()
    const isNight = (useStore(changedColorScheme) ?? colorScheme) === 'dark'
    return <CarSurface runtime={runtime} isNight={isNight} padding={{ top, right, bottom, left }} />
  }

  return new MapTemplate({
    component: AutoPlayRoot,
    defaultGuidanceBackgroundColor: LIGHT_COLORS.guidanceBanner,
    mapButtons: createMapButtons(sendCommand),
    onDidPan: (translation) => sendCommand({ type: 'dragMap', translation }),
    onDoubleClick: () => sendCommand({ type: 'zoomMap', zoomDelta: 1 }),
    onDidUpdateZoomGestureWithCenter: (_center, scale) => {
      // On CarPlay the library derives `scale` from the speed of the pinch, and a fast one makes it negative.
      if (scale > 0) {
        sendCommand({ type: 'zoomMap', zoomDelta: Math.log2(scale) })
      }
    },
    onDidAppear,
    onAppearanceDidChange: (colorScheme) => changedColorScheme.setState(colorScheme),
    // Another navigator has taken over. If the car has disconnected instead, the trip continues on the phone.
    onStopNavigation: () => {
      if (HybridAutoPlay.isConnected()) {
        sendCommand({ type: 'endTrip' })
      }
    },
  })
}
