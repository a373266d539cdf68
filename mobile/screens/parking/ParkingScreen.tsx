import { useEffect, type ReactElement } from 'react'
import { useStore } from 'zustand'
import { useStores } from '@/context/RuntimeContext'
import { useCurrentPosition } from '@/hooks/useCurrentPosition'
import { runInBackground } from '@/utils/logError'
import NewSpotScreen from './NewSpotScreen'
import SavedSpotScreen from './SavedSpotScreen'

const ParkingScreen = (): ReactElement => {
  const spot = useStore(useStores().parking, (state) => state.spot)
  const { fix, permissionStatus, requestPermission } = useCurrentPosition()
  const isLocationDenied = permissionStatus === 'denied'

  useEffect(() => runInBackground('Requesting the location permission', requestPermission()), [requestPermission])

  return spot ? (
    <SavedSpotScreen spot={spot} position={fix} isLocationDenied={isLocationDenied} />
  ) : (
    <NewSpotScreen position={fix} isLocationDenied={isLocationDenied} />
  )
}

export default ParkingScreen
