import { getDistanceM } from '@/domain/geo/distance'
import { NEARBY_CATEGORIES, type NearbyCategory } from '@/domain/mapSearch/categories'
import { formatResultDetail, toResultDestination } from '@/lang/formatDestination'
import { joinCaption } from '@/lang/locale'
import { CATEGORY_BADGES } from '@/screens/map/appearance'
import type { FoundPlaces } from '@/stores/carScreenStore'
import type { CarPage, CarRow, CarSearch } from '../CarView'
import { buildMessage } from './buildMessage'
import type { CarInputs } from './carInputs'

const buildResultRows = ({ locale, travelFormat }: CarInputs, { results, origin }: FoundPlaces): CarRow[] =>
  results.map((result) => {
    const destination = toResultDestination(locale, result)
    const distance = origin && travelFormat.formatRoundedDistance(getDistanceM(origin, result.coordinate))
    return {
      icon: CATEGORY_BADGES[result.category].icon,
      label: destination.label,
      detail: joinCaption(distance, formatResultDetail(locale, result)),
      command: { type: 'selectDestination', destination },
    }
  })

const buildCategoryRows = ({ locale, hasPosition }: CarInputs): CarRow[] =>
  (hasPosition ? NEARBY_CATEGORIES : []).map((category) => ({
    icon: CATEGORY_BADGES[category].icon,
    label: locale.t(`mapCategories.${category}`),
    detail: null,
    command: { type: 'findNearby', category },
  }))

/** Until something is typed it lists the nearby categories, since a moving car locks its keyboard. */
export const buildSearch = (inputs: CarInputs, query: string, places: FoundPlaces): CarSearch => ({
  kind: 'search',
  title: inputs.locale.t('map.findPlace'),
  query,
  rows: query.trim() === '' ? buildCategoryRows(inputs) : buildResultRows(inputs, places),
})

export const buildNearbyList = (inputs: CarInputs, category: NearbyCategory, places: FoundPlaces): CarPage => {
  const { locale } = inputs
  if (places.results.length === 0) {
    return buildMessage(locale, 'noNearbySites')
  }
  return {
    kind: 'list',
    title: locale.t(`mapCategories.${category}`),
    sections: [{ title: locale.t('map.nearestFirst'), rows: buildResultRows(inputs, places) }],
  }
}
