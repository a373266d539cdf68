import type { ReactElement } from 'react'
import ActionButton from '@/components/ActionButton'
import type { NoRoute } from '@/domain/routing/Router'
import { useLocale } from '@/hooks/useLocale'
import { formatNoRouteReason } from '@/lang/formatRoute'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import MapPanel from '../layout/MapPanel'
import PanelHeader from '../layout/PanelHeader'

interface NoRoutePanelProps {
  noRoute: NoRoute
  onChooseStart: () => void
}

const NoRoutePanel = ({ noRoute, onChooseStart }: NoRoutePanelProps): ReactElement => {
  const locale = useLocale()
  const { t } = locale
  const navigation = useAppNavigation()
  const message = formatNoRouteReason(locale, noRoute)
  const action =
    noRoute.endpoint === 'origin'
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
