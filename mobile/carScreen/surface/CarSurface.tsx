import type { ReactElement } from 'react'
import { Platform } from 'react-native'
import { useStore } from 'zustand'
import type { MapPadding } from '@/adapters/mapView/MapView'
import { DarkModeContext } from '@/context/DarkModeContext'
import { RuntimeContext } from '@/context/RuntimeContext'
import { useStartup } from '@/hooks/useStartup'
import type { Runtime } from '@/runtime/createRuntime'
import CarMap from './CarMap'

interface CarSurfaceProps {
  runtime: Runtime
  /** The car's own mode, which is independent of the phone's theme. */
  isNight: boolean
  /** The edges that the car's controls cover. */
  padding: MapPadding
}

/** The React root behind the car's controls. It receives no touches: gestures arrive as commands. */
const CarSurface = ({ runtime, isNight, padding }: CarSurfaceProps): ReactElement => {
  const { status } = useStartup(runtime)
  // MapLibre pauses every Android map together with the phone's activity. A newly mounted map draws again.
  const mapKey = useStore(runtime.stores.device, ({ isForeground }) =>
    String(Platform.OS === 'android' && isForeground),
  )

  return (
    <RuntimeContext value={runtime}>
      <DarkModeContext value={isNight}>
        {status !== 'loading' && <CarMap key={mapKey} padding={padding} />}
      </DarkModeContext>
    </RuntimeContext>
  )
}

export default CarSurface
