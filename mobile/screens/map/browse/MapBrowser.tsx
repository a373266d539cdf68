import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import FloatingButton from '@/components/map/FloatingButton'
import { SPACING } from '@/config/theme.config'
import { useLocale } from '@/hooks/useLocale'
import CategoryChips from '../CategoryChips'
import MapFrame from '../layout/MapFrame'
import NoPositionPanel from '../NoPositionPanel'
import NearbyPanel from './NearbyPanel'
import OverviewPanel from './OverviewPanel'
import PinPanel from './PinPanel'
import { useMapBrowser } from './useMapBrowser'

const MapBrowser = (): ReactElement => {
  const { t } = useLocale()
  const { mode, changeMode, closePanel, origin, nearbySites, mapOptions } = useMapBrowser()
  const isCentered = mapOptions.camera?.mode === 'center'
  const selectedCategory = mode.name === 'nearby' ? mode.category : null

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
          selectedCategory={selectedCategory}
          onPress={(category) =>
            category === selectedCategory ? closePanel() : changeMode({ name: 'nearby', category })
          }
          style={styles.chips}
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

const styles = StyleSheet.create({
  chips: { marginVertical: SPACING.md },
})

export default MapBrowser
