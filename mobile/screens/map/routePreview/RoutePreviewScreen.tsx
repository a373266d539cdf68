import type { ReactElement } from 'react'
import ActionButton from '@/components/ActionButton'
import { useLocale } from '@/hooks/useLocale'
import type { ScreenProps } from '@/navigation/routeTypes'
import FloatingButton from '@/components/map/FloatingButton'
import MapFrame from '../layout/MapFrame'
import MissingMapScreen from '../MissingMapScreen'
import NoPositionPanel from '../NoPositionPanel'
import { useIsMapReady } from '../useMapPackQuery'
import EndpointsCard from './EndpointsCard'
import LoadingPanel from './LoadingPanel'
import NoRoutePanel from './NoRoutePanel'
import ReadFailurePanel from './ReadFailurePanel'
import RoutePanel from './RoutePanel'
import { useRoutePreview } from './useRoutePreview'

const RoutePreviewScreen = ({ route, navigation }: ScreenProps<'RoutePreview'>): ReactElement => {
  const { destination, start } = route.params
  const { t } = useLocale()
  const isMapReady = useIsMapReady()
  const { preview, mapOptions, resetCamera, retryQuery } = useRoutePreview(destination, start)

  const chooseStart = (): void => {
    resetCamera()
    navigation.push('MapSearch', { target: { role: 'start' } })
  }
  const clearStart = start && (() => navigation.setParams({ start: undefined }))

  const renderPanel = (): ReactElement => {
    switch (preview.status) {
      case 'found':
        return <RoutePanel route={preview.route} destination={destination} onClearStart={clearStart} />
      case 'noRoute':
        return <NoRoutePanel noRoute={preview} onChooseStart={chooseStart} />
      case 'failed':
        return <ReadFailurePanel onRetry={retryQuery} />
      case 'noOrigin':
        return (
          <NoPositionPanel>
            <ActionButton label={t('map.chooseStart')} variant="outlined" onPress={chooseStart} />
          </NoPositionPanel>
        )
      case 'loading':
        return <LoadingPanel />
    }
  }

  if (!isMapReady) {
    return <MissingMapScreen hasPendingPlace />
  }
  return (
    <MapFrame
      {...mapOptions}
      header={
        <EndpointsCard start={start} destination={destination} onChooseStart={chooseStart} onClearStart={clearStart} />
      }
      control={
        !mapOptions.camera && (
          <FloatingButton icon="fit-to-screen-outline" label={t('map.showRoute')} onPress={resetCamera} />
        )
      }
    >
      {renderPanel()}
    </MapFrame>
  )
}

export default RoutePreviewScreen
