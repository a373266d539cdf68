import type { IconName } from '@/components/Icon'
import type { Tone } from '@/config/theme.config'
import type { PlaceKind } from '@/domain/destinations/place'
import type { MapCategory } from '@/domain/mapSearch/categories'
import type { MapMarker } from '@/domain/mapStyle/overlayFeatures'

export const STREET_ZOOM = 15

export const PLACE_ICONS: Record<PlaceKind, IconName> = { home: 'home-variant', work: 'briefcase', custom: 'star' }

export const PLACE_MARKERS: Record<PlaceKind, MapMarker['kind']> = { home: 'home', work: 'work', custom: 'saved' }

export const CATEGORY_BADGES: Record<MapCategory, { icon: IconName; tone: Tone }> = {
  city: { icon: 'city-variant', tone: 'neutral' },
  town: { icon: 'home-city', tone: 'neutral' },
  village: { icon: 'home-group', tone: 'neutral' },
  district: { icon: 'map-marker-radius', tone: 'neutral' },
  locality: { icon: 'map-marker-radius', tone: 'neutral' },
  street: { icon: 'road-variant', tone: 'neutral' },
  address: { icon: 'map-marker', tone: 'primary' },
  fuel: { icon: 'gas-station', tone: 'primary' },
  parking: { icon: 'parking', tone: 'info' },
  repair: { icon: 'car-wrench', tone: 'primary' },
  inspection: { icon: 'clipboard-check-outline', tone: 'primary' },
  charging: { icon: 'ev-station', tone: 'success' },
  carWash: { icon: 'car-wash', tone: 'info' },
  carParts: { icon: 'car-cog', tone: 'primary' },
  airport: { icon: 'airplane', tone: 'info' },
  railwayStation: { icon: 'train', tone: 'info' },
  metroStation: { icon: 'subway-variant', tone: 'info' },
  busStation: { icon: 'bus', tone: 'info' },
  busStop: { icon: 'bus-stop', tone: 'info' },
  borderCrossing: { icon: 'passport', tone: 'info' },
  hospital: { icon: 'hospital-box', tone: 'danger' },
  pharmacy: { icon: 'pill', tone: 'danger' },
  police: { icon: 'police-badge', tone: 'info' },
  bank: { icon: 'bank', tone: 'neutral' },
  atm: { icon: 'cash', tone: 'neutral' },
  restaurant: { icon: 'silverware-fork-knife', tone: 'warning' },
  cafe: { icon: 'coffee', tone: 'warning' },
  hotel: { icon: 'bed', tone: 'info' },
  mall: { icon: 'shopping', tone: 'warning' },
  grocery: { icon: 'cart', tone: 'warning' },
  shop: { icon: 'store', tone: 'warning' },
  education: { icon: 'school', tone: 'neutral' },
  government: { icon: 'town-hall', tone: 'neutral' },
  worship: { icon: 'hands-pray', tone: 'success' },
  castle: { icon: 'castle', tone: 'success' },
  museum: { icon: 'pillar', tone: 'success' },
  attraction: { icon: 'camera', tone: 'success' },
  park: { icon: 'tree', tone: 'success' },
  mountain: { icon: 'image-filter-hdr', tone: 'success' },
  nature: { icon: 'pine-tree', tone: 'success' },
  sport: { icon: 'soccer', tone: 'success' },
  other: { icon: 'map-marker', tone: 'neutral' },
}
