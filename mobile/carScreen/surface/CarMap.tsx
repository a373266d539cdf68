import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import type { MapPadding } from '@/adapters/mapView/MapView'
import { useStores } from '@/context/RuntimeContext'
import IdleMap from './IdleMap'
import MissingMap from './MissingMap'
import TripMap from './TripMap'

interface CarMapProps {
  padding: MapPadding
}

const CarMap = ({ padding }: CarMapProps): ReactElement => {
  const { carScreen, mapPack, trip } = useStores()
  const mapStatus = useStore(mapPack, (state) => state.status)
  const step = useStore(carScreen, (state) => state.step)
  const isTripShown = useStore(trip, ({ guidance, arrival }) => Boolean(step.name === 'arrived' ? arrival : guidance))
  const plan = 'plan' in step ? step.plan : null

  if (mapStatus !== 'ready') {
    return <MissingMap status={mapStatus} padding={padding} />
  }
  return isTripShown && !plan ? <TripMap padding={padding} /> : <IdleMap plan={plan} padding={padding} />
}

export default CarMap
