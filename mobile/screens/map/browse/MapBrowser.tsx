import type { ReactElement } from 'react'
import { useLocale } from '@/hooks/useLocale'
import FloatingButton from '@/components/map/FloatingButton'
import MapFrame from '../layout/MapFrame'
import NoPositionPanel from '../NoPositionPanel'
import CategoryChips from './CategoryChips'
import NearbyPanel from './NearbyPanel'
import OverviewPanel from './OverviewPanel'
import PinPanel from './PinPanel'
import { useMapBrowser } from './useMapBrowser'

const MapBrowser = (): ReactElement => {
  const { t } = useLocale()
  const { mode, changeMode, closePanel, origin, nearbySites, mapOptions } = useMapBrowser()
  const isCentered = mapOptions.camera?.mode === 'center'

  const renderPanel = (): ReactElement => {
    if (mode.name === 'pin') {
      return <PinPanel coordinate={mode.coordinate} onClose={closePanel} />
    }
    if (mode.name !== 'overview' && !origin) {
      return <NoPositionPanel onClose={closePanel} />
    }
    if (mode.name === 'nearby') {
      return <NearbyPanel category={mode.category} sites={nearbySites} origin={origin} onClose={closePanel} />
    }
    return <OverviewPanel origin={origin} />
  }

  return (
    <MapFrame
      {...mapOptions}
      header={
        <CategoryChips
          selectedCategory={mode.name === 'nearby' ? mode.category : null}
          onChange={(category) => (category ? changeMode({ name: 'nearby', category }) : closePanel())}
        />
      }
      control={
        <FloatingButton
          icon={isCentered ? 'crosshairs-gps' : 'crosshairs'}
          color={isCentered ? 'primary' : 'text'}
          label={t('map.myLocation')}
          onPress={() => changeMode({ name: 'position' })}
        />
      }
    >
      {renderPanel()}
    </MapFrame>
  )
}

export default MapBrowser
