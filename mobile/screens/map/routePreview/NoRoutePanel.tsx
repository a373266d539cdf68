import type { ReactElement } from 'react'
import ActionButton from '@/components/ActionButton'
import type { NoRoute, NoRouteReason, RouteEndpoint } from '@/domain/routing/Router'
import { useLocale } from '@/hooks/useLocale'
import type { MessageKey } from '@/lang/i18n'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import MapPanel from '../layout/MapPanel'
import PanelHeader from '../layout/PanelHeader'

interface NoRoutePanelProps {
  /** Null when the router failed. */
  noRoute: NoRoute | null
  onChooseStart: () => void
}

const REASON_KEYS: Record<NoRouteReason, Record<RouteEndpoint, MessageKey>> = {
  occupiedTerritory: { origin: 'map.startOccupied', destination: 'map.destinationOccupied' },
  outsideGeorgia: { origin: 'map.startAbroad', destination: 'map.destinationAbroad' },
  noRoadNearby: { origin: 'map.startOffRoad', destination: 'map.destinationOffRoad' },
  notConnected: { origin: 'map.notConnected', destination: 'map.notConnected' },
}

const NoRoutePanel = ({ noRoute, onChooseStart }: NoRoutePanelProps): ReactElement => {
  const { t } = useLocale()
  const navigation = useAppNavigation()
  const message = t(noRoute ? REASON_KEYS[noRoute.reason][noRoute.endpoint] : 'map.readFailedMessage')
  const action =
    noRoute?.endpoint === 'origin'
      ? { label: t('map.chooseStart'), onPress: onChooseStart }
      : {
          label: t('map.chooseDestination'),
          onPress: () => navigation.popTo('MapSearch', { target: { role: 'destination' } }),
        }
  return (
    <MapPanel
      header={<PanelHeader icon="map-marker-off" tone="danger" title={t('map.noRoute')} message={message} />}
      footer={<ActionButton {...action} variant="outlined" />}
    />
  )
}

export default NoRoutePanel
