import type { ReactElement } from 'react'
import MapBrowser from './browse/MapBrowser'
import MissingMapScreen from './MissingMapScreen'
import { useIsMapReady } from './useMapPackQuery'

const MapScreen = (): ReactElement => (useIsMapReady() ? <MapBrowser /> : <MissingMapScreen />)

export default MapScreen
