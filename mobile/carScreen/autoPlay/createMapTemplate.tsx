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

export const createMapTemplate = (runtime: Runtime, sendCommand: SendCommand): MapTemplate => {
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
    onAppearanceDidChange: (colorScheme) => changedColorScheme.setState(colorScheme),
    // Another navigator has taken over. If the car has disconnected instead, the trip continues on the phone.
    onStopNavigation: () => {
      if (HybridAutoPlay.isConnected()) {
        sendCommand({ type: 'endTrip' })
      }
    },
  })
}
