import { getBoundsAround } from '../geo/bounds'
import { getDistanceM } from '../geo/distance'
import type { LatLon } from '../geo/LatLon'
import { projectOnSegment } from '../geo/segment'
import { decodePoint, getFeaturePoint, getHousePoint, type IndexEntry, type SearchIndex } from './SearchIndex'
import { selectSettlement } from './settlementExtent'

const MAX_HOUSE_DISTANCE_M = 25
const MAX_STREET_DISTANCE_M = 100
const VALUES_PER_SEGMENT = 4

const findFeaturesAround = ({ tree }: SearchIndex, point: LatLon, radiusM: number): number[] => {
  const { west, south, east, north } = getBoundsAround(point, radiusM)
  return tree?.search(west, south, east, north) ?? []
}

export const findSettlementAt = (index: SearchIndex, point: LatLon): IndexEntry | null => {
  const settlements = findFeaturesAround(index, point, 0)
    .filter((featureIndex) => index.radiiM[featureIndex] > 0)
    .map((featureIndex) => ({
      index,
      featureIndex,
      point: getFeaturePoint(index, featureIndex),
      radiusM: index.radiiM[featureIndex],
    }))
  return selectSettlement(settlements, point)
}

const findNearestHouse = (index: SearchIndex, streetIndexes: number[], point: LatLon): IndexEntry | null => {
  const { houseOffsets } = index
  let nearest: IndexEntry | null = null
  let minDistanceM = MAX_HOUSE_DISTANCE_M
  for (const featureIndex of streetIndexes) {
    for (let houseIndex = houseOffsets[featureIndex]; houseIndex < houseOffsets[featureIndex + 1]; houseIndex++) {
      const distanceM = getDistanceM(point, getHousePoint(index, houseIndex))
      if (distanceM < minDistanceM) {
        nearest = { index, featureIndex, houseIndex }
        minDistanceM = distanceM
      }
    }
  }
  return nearest
}

const findNearestStreet = (index: SearchIndex, streetIndexes: number[], point: LatLon): IndexEntry | null => {
  let nearest: IndexEntry | null = null
  let minDistanceM = MAX_STREET_DISTANCE_M
  for (const featureIndex of streetIndexes) {
    const coordinates = index.readSegmentCoordinates(featureIndex)
    for (let offset = 0; offset < coordinates.length; offset += VALUES_PER_SEGMENT) {
      const start = decodePoint(coordinates[offset], coordinates[offset + 1])
      const end = decodePoint(coordinates[offset + 2], coordinates[offset + 3])
      const { distanceM } = projectOnSegment(point, start, end)
      if (distanceM < minDistanceM) {
        nearest = { index, featureIndex }
        minDistanceM = distanceM
      }
    }
  }
  return nearest
}

export const findAddressAt = (index: SearchIndex, point: LatLon): IndexEntry | null => {
  const streetIndexes = findFeaturesAround(index, point, MAX_STREET_DISTANCE_M)
  return findNearestHouse(index, streetIndexes, point) ?? findNearestStreet(index, streetIndexes, point)
}
