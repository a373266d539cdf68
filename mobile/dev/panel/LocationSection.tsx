import type { ReactElement } from 'react'
import { Platform } from 'react-native'
import { useStore } from 'zustand'
import AppText from '@/components/AppText'
import { movePoint } from '@/domain/geo/bearing'
import { FREEDOM_SQUARE, locationControls, SIGNALS } from '../standIns/simulatedLocation'
import ControlChoice from './ControlChoice'
import DriveSection from './DriveSection'
import PanelSection from './PanelSection'

const WALK_DISTANCE_M = 100

const walkTowards = (bearingDeg: number): void =>
  locationControls.setState(({ position }) => ({ position: movePoint(position, bearingDeg, WALK_DISTANCE_M) }))

const ACTIONS = {
  Tbilisi: (): void => locationControls.setState({ position: FREEDOM_SQUARE }),
  Kutaisi: (): void => locationControls.setState({ position: { lat: 42.2716, lon: 42.7054 } }),
  Batumi: (): void => locationControls.setState({ position: { lat: 41.651, lon: 41.636 } }),
  Gudauri: (): void => locationControls.setState({ position: { lat: 42.4777, lon: 44.4762 } }),
  'Walk 100 m north': (): void => walkTowards(0),
  'Walk 100 m east': (): void => walkTowards(90),
  'Turn 45°': (): void =>
    locationControls.setState(({ compassDeg }) => ({ compassDeg: ((compassDeg ?? 0) + 45) % 360 })),
  'No compass': (): void => locationControls.setState({ compassDeg: null }),
}

const LocationSection = (): ReactElement => {
  const { position, compassDeg } = useStore(locationControls)
  return (
    <>
      <PanelSection title="Location" actions={ACTIONS}>
        {Platform.OS !== 'web' && (
          <ControlChoice label="Simulated GPS" controls={locationControls} name="isSimulated" values={[true, false]} />
        )}
        <ControlChoice label="Signal" controls={locationControls} name="signal" values={SIGNALS} />
        <AppText color="textSecondary">
          {position.lat.toFixed(5)}, {position.lon.toFixed(5)} · {compassDeg === null ? 'no compass' : `${compassDeg}°`}
        </AppText>
      </PanelSection>
      <DriveSection />
    </>
  )
}

export default LocationSection
