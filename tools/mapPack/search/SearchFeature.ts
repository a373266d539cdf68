import { type Bounds, getBounds } from '../../../mobile/domain/geo/bounds'
import type { LatLon } from '../../../mobile/domain/geo/LatLon'
import type { LocalizedName } from '../../../mobile/domain/mapPack/LocalizedName'
import type { MapCategory } from '../../../mobile/domain/mapSearch/categories'
import { getSettlementBounds } from '../../../mobile/domain/mapSearch/settlementExtent'
import type { Aliases } from './listAliases'

export interface House {
  /** As tagged, such as `12ა` or `9-11`. */
  number: string
  point: LatLon
}

export interface SearchFeature extends Aliases {
  category: MapCategory
  /** In ranking points, from 0 to 100. */
  importance: number
  point: LatLon
  name: LocalizedName | null
  address?: LocalizedName | null
  area?: LocalizedName | null
  /** Narrows a search, as `address` and `area` do, but is not displayed. */
  district?: LocalizedName | null
  radiusM?: number
  lines?: LatLon[][]
  houses?: House[]
}

export interface Street extends SearchFeature {
  /** Empty for a street that only its addresses name. */
  lines: LatLon[][]
  houses: House[]
}

export const getFeatureBounds = ({ point, radiusM, lines = [], houses = [] }: SearchFeature): Bounds =>
  radiusM
    ? getSettlementBounds({ point, radiusM })
    : getBounds([point, ...lines.flat(), ...houses.map((house) => house.point)])

/** Sorts the most important feature first. */
export const compareByImportance = (left: SearchFeature, right: SearchFeature): number =>
  right.importance - left.importance
