import type { RouteWarning } from '@/domain/routing/DrivingRoute'
import type { NoRoute, NoRouteReason, RouteEndpoint } from '@/domain/routing/Router'
import type { TravelFormat } from './formatTravel'
import type { MessageKey } from './i18n'
import type { Locale } from './locale'

const REASON_KEYS: Record<NoRouteReason, Record<RouteEndpoint, MessageKey>> = {
  occupiedTerritory: { origin: 'map.startOccupied', destination: 'map.destinationOccupied' },
  outsideGeorgia: { origin: 'map.startAbroad', destination: 'map.destinationAbroad' },
  noRoadNearby: { origin: 'map.startOffRoad', destination: 'map.destinationOffRoad' },
  notConnected: { origin: 'map.notConnected', destination: 'map.notConnected' },
}

export const formatNoRouteReason = ({ t }: Locale, { reason, endpoint }: NoRoute): string =>
  t(REASON_KEYS[reason][endpoint])

export const formatRouteWarning = ({ t }: Locale, travelFormat: TravelFormat, warning: RouteWarning): string =>
  warning.type === 'nearOccupationLine'
    ? t('map.nearOccupationLine')
    : t(`map.${warning.type}`, { length: travelFormat.formatRoundedDistance(warning.lengthM) })

/** Always in metres, as on road signs and in the voice's prompts. */
export const formatElevation = ({ t, formatQuantity }: Locale, elevationM: number): string =>
  formatQuantity(Math.max(0, Math.round(elevationM / 10) * 10), t('guidance.meters'))
