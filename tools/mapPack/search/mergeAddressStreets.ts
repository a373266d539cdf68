import { getBoundsAround } from '../../../mobile/domain/geo/bounds'
import { isNumberWord } from '../../../mobile/domain/mapSearch/foldText'
import { createSpatialLookup } from './createSpatialLookup'
import { listNameTerms, listSignificantTerms } from './listTerms'
import { getFeatureBounds, type SearchFeature } from './SearchFeature'

const MAX_DISTANCE_M = 300

const isNamedBy = (street: SearchFeature, addressTerms: string[]): boolean => {
  const streetTerms = [...listNameTerms({ ...street, formerNames: [] }).keys()]
  return (
    addressTerms.every((term) => streetTerms.includes(term)) &&
    streetTerms.filter(isNumberWord).every((term) => addressTerms.includes(term))
  )
}

/**
 * An address often shortens or translates its street: "Rustaveli Ave" for "შოთა რუსთაველის გამზირი". Moves the houses
 * of each street without ways to the most important street nearby whose names have all of its words.
 */
export const mergeAddressStreets = (streets: SearchFeature[]): SearchFeature[] => {
  const findStreets = createSpatialLookup(streets, getFeatureBounds)
  const keptStreets = new Set(streets.filter(({ lines }) => lines?.length))
  const byImportance = (left: SearchFeature, right: SearchFeature): number => right.importance - left.importance

  for (const addressStreet of streets.filter((street) => !keptStreets.has(street)).sort(byImportance)) {
    const { name, point, houses = [] } = addressStreet
    const terms = listSignificantTerms(name?.ka ?? '').filter((term) => term.length > 1 || isNumberWord(term))
    const street = findStreets(getBoundsAround(point, MAX_DISTANCE_M))
      .sort(byImportance)
      .find((candidate) => keptStreets.has(candidate) && terms.length > 0 && isNamedBy(candidate, terms))
    if (street) {
      street.houses?.push(...houses.filter((house) => !street.houses?.some(({ number }) => number === house.number)))
    } else {
      keptStreets.add(addressStreet)
    }
  }
  return [...keptStreets]
}
