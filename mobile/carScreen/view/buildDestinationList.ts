import type { IconName } from '@/components/Icon'
import { isSameDestination, type Destination } from '@/domain/destinations/destination'
import { toPlaceDestination } from '@/lang/formatDestination'
import { PLACE_ICONS } from '@/screens/map/appearance'
import type { CarPage, CarRow } from '../CarView'
import { buildMessage } from './buildMessage'
import type { CarInputs } from './carInputs'

const buildRow = (icon: IconName, destination: Destination): CarRow => ({
  icon,
  label: destination.label,
  detail: destination.detail,
  command: { type: 'selectDestination', destination },
})

export const buildDestinationList = ({ locale, places, recentDestinations }: CarInputs): CarPage => {
  const sections = [
    {
      title: locale.t('map.savedPlaces'),
      rows: places.map((place) => buildRow(PLACE_ICONS[place.kind], toPlaceDestination(locale, place))),
    },
    {
      title: locale.t('map.recent'),
      // A moving car shows only the first rows, so a saved place is not repeated.
      rows: recentDestinations
        .filter((recent) => !places.some((place) => isSameDestination(place, recent)))
        .map((recent) => buildRow('history', recent)),
    },
  ].filter(({ rows }) => rows.length > 0)

  return sections.length > 0
    ? { kind: 'list', title: locale.t('map.whereTo'), sections }
    : buildMessage(locale, 'noDestinations')
}
