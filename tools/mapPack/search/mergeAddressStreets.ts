import { getBoundsAround } from '../../../mobile/domain/geo/bounds'
import { isNumberWord } from '../../../mobile/domain/mapSearch/foldText'
import { createSpatialLookup } from './createSpatialLookup'
import { listNameTerms, listSignificantTerms } from './listTerms'
import { compareByImportance, getFeatureBounds, type Street } from './SearchFeature'

const MAX_DISTANCE_M = 300

const listStreetTerms = (street: Street): string[] => [...listNameTerms({ ...street, formerNames: [] }).keys()]

/** Leaves out initials. */
const listAddressTerms = ({ name }: Street): string[] =>
  listSignificantTerms(name?.ka ?? '').filter((term) => term.length > 1 || isNumberWord(term))

const isNamedBy = (streetTerms: string[], addressTerms: string[]): boolean =>
  addressTerms.length > 0 &&
  addressTerms.every((term) => streetTerms.includes(term)) &&
  streetTerms.filter(isNumberWord).every((term) => addressTerms.includes(term))

/**
 * An address often shortens or translates its street: "Rustaveli Ave" for "შოთა რუსთაველის გამზირი". Moves the houses
 * of each street without ways to the most important street nearby whose names have all of its words.
 */
export const mergeAddressStreets = (streets: Street[]): Street[] => {
  const findStreets = createSpatialLookup(streets, getFeatureBounds)
  const wayStreets = streets.filter(({ lines }) => lines.length > 0)
  const addressStreets = streets.filter(({ lines }) => lines.length === 0).sort(compareByImportance)
  const termsByKeptStreet = new Map(wayStreets.map((street) => [street, listStreetTerms(street)]))

  for (const addressStreet of addressStreets) {
    const addressTerms = listAddressTerms(addressStreet)
    const street = findStreets(getBoundsAround(addressStreet.point, MAX_DISTANCE_M))
      .sort(compareByImportance)
      .find((candidate) => isNamedBy(termsByKeptStreet.get(candidate) ?? [], addressTerms))
    if (street) {
      const knownNumbers = new Set(street.houses.map(({ number }) => number))
      street.houses = street.houses.concat(addressStreet.houses.filter(({ number }) => !knownNumbers.has(number)))
    } else {
      termsByKeptStreet.set(addressStreet, listStreetTerms(addressStreet))
    }
  }
  return [...termsByKeptStreet.keys()]
}
