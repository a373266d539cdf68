import { getDestinationGapM } from '@/domain/destinations/routeSummary'
import { getStartTripAccess } from '@/domain/entitlement/access'
import { formatAddress } from '@/lang/formatDestination'
import { formatNoRouteReason, formatRouteWarning } from '@/lang/formatRoute'
import { joinCaption } from '@/lang/locale'
import type { TripPlan } from '@/stores/carScreenStore'
import type { CarMessage, CarPage, CarPreview } from '../CarView'
import { buildDestinationList } from './buildDestinationList'
import { buildMessage } from './buildMessage'
import { buildRoute } from './buildRoute'
import { buildNearbyList, buildSearch } from './buildSearchPages'
import type { CarInputs } from './carInputs'
import { findStartBlocker } from './findStartBlocker'

/** Names what the driver must first do on the phone, or returns null. */
const buildSetupMessage = ({ locale, mapStatus, locationPermission }: CarInputs): CarMessage | null => {
  if (mapStatus !== 'ready') {
    return buildMessage(locale, `${mapStatus}Map`)
  }
  return locationPermission === 'granted' ? null : buildMessage(locale, 'noPermission')
}

const buildPreview = (inputs: CarInputs, { destination, route }: TripPlan): CarPreview => {
  const { locale, travelFormat } = inputs
  const gapM = getDestinationGapM(route, destination.coordinate)
  const warnings = joinCaption(
    ...route.warnings.map((warning) => formatRouteWarning(locale, travelFormat, warning)),
    gapM !== null && locale.t('map.roadEndsEarly', { distance: travelFormat.formatRoundedDistance(gapM) }),
  )
  return {
    kind: 'preview',
    route: buildRoute(inputs, destination, route),
    note: warnings || locale.t('carScreen.typicalTraffic'),
    arrivalLabel: locale.t('carScreen.arrivalLabel'),
    startButton: { label: locale.t('map.start'), command: { type: 'startTrip' } },
  }
}

export const buildPage = (inputs: CarInputs): CarPage | null => {
  const { locale, step, accessContext, arrival, hasPosition } = inputs
  switch (step.name) {
    case 'loading':
    case 'map':
    case 'starting':
      return null
    case 'startupFailed':
    case 'actionFailed':
    case 'notFound':
      return buildMessage(locale, step.name)
    case 'destinations':
      return buildSetupMessage(inputs) ?? buildDestinationList(inputs)
    case 'search':
      return buildSetupMessage(inputs) ?? buildSearch(inputs, step.query, step)
    case 'nearby':
      return buildNearbyList(inputs, step.category, step)
    case 'routing':
      return buildSetupMessage(inputs) ?? (hasPosition ? null : buildMessage(locale, 'locating'))
    case 'noRoute':
      return buildMessage(locale, 'noRoute', formatNoRouteReason(locale, step.noRoute))
    case 'preview':
      return buildPreview(inputs, step.plan)
    case 'confirming': {
      // Subscribing on the phone removes a blocker, and brings the preview back.
      const blocker = findStartBlocker(inputs, step.plan)
      return blocker ? buildMessage(locale, blocker) : buildPreview(inputs, step.plan)
    }
    case 'endTrip':
      return buildMessage(locale, getStartTripAccess(accessContext) === 'full' ? 'endTrip' : 'endLastTrip')
    case 'arrived':
      return arrival && buildMessage(locale, 'arrived', formatAddress(arrival.destination))
  }
}
