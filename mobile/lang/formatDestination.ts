import type { Destination } from '@/domain/destinations/destination'
import type { PlaceDetails } from '@/domain/destinations/place'
import type { LatLon } from '@/domain/geo/LatLon'
import type { CoordinateDescription, SearchResult } from '@/domain/mapSearch/MapSearch'
import { joinCaption, type Locale } from './locale'

const joinAddress = (...parts: (string | null)[]): string | null => parts.filter(Boolean).join(', ') || null

export const formatCoordinate = ({ lat, lon }: LatLon): string => `${lat.toFixed(5)}, ${lon.toFixed(5)}`

/** Labels home and work in the app language. */
export const toPlaceDestination = ({ t }: Locale, { kind, label, detail, coordinate }: PlaceDetails): Destination => ({
  label: kind === 'custom' ? label : t(`map.${kind}`),
  detail,
  coordinate,
})

export const toResultDestination = ({ t }: Locale, result: SearchResult): Destination => ({
  label: result.name ?? t(`mapCategories.${result.category}`),
  detail: joinAddress(result.address, result.area),
  coordinate: result.coordinate,
})

/** The category, unless the label makes it evident, and the address. */
export const formatResultDetail = ({ t }: Locale, { name, category, address, area }: SearchResult): string => {
  const isCategoryEvident = !name || category === 'street' || category === 'address'
  return joinCaption(!isCategoryEvident && t(`mapCategories.${category}`), joinAddress(address, area))
}

/** A point without a `label` is named after its street. */
export const toPointDestination = (
  { t }: Locale,
  coordinate: LatLon,
  description: CoordinateDescription | null,
  label: string | null = null,
): Destination => {
  const { street = null, settlement = null } = description ?? {}
  return {
    label: label ?? street ?? t('map.markedPoint'),
    detail: joinAddress(label && street, settlement) ?? formatCoordinate(coordinate),
    coordinate,
  }
}

/** Both lines of a destination in one. */
export const formatAddress = ({ label, detail }: Destination): string => joinAddress(label, detail) ?? ''
