import type { ReactElement } from 'react'
import ActionButton from '@/components/ActionButton'
import type { LatLon } from '@/domain/geo/LatLon'
import { useLocale } from '@/hooks/useLocale'
import MapPanel from '../layout/MapPanel'
import PanelHeader from '../layout/PanelHeader'
import { usePointDestination } from '../usePointDestination'
import { useSelectLocation, type SelectionTarget } from './useSelectLocation'

interface PickedPointPanelProps {
  coordinate: LatLon
  target: SelectionTarget
}

const PickedPointPanel = ({ coordinate, target }: PickedPointPanelProps): ReactElement => {
  const { t } = useLocale()
  const location = usePointDestination(coordinate)
  const selectLocation = useSelectLocation(target)
  return (
    <MapPanel
      header={<PanelHeader icon="map-marker" title={location.label} subtitle={location.detail} />}
      footer={<ActionButton label={t('map.choosePoint')} onPress={() => selectLocation(location)} />}
    />
  )
}

export default PickedPointPanel
