import { foldWord, isNumberWord, parseRomanNumeral, splitWords } from '../../../mobile/domain/mapSearch/foldText'
import { getConceptTerm, getKeywords } from '../../../mobile/domain/mapSearch/keywords'
import { FULL_SHARE } from '../../../mobile/domain/mapSearch/searchFormat'
import type { SearchFeature } from './SearchFeature'

/** The share of a word such as "street" or "hotel", and of the feature's category. */
const GENERIC_SHARE = 15
/** A street is known by its eponym's surname: the last word that is neither generic nor a number. */
const SURNAME_SHARE = 85
/** Keeps "Nutsubidze 3rd Lane" below "Nutsubidze Street". */
const NUMBERED_STREET_SURNAME_SHARE = 45
const ALIAS_WEIGHT = 0.7

const { phrases, streetTypeKeys, fillerKeys } = getKeywords()
const CONCEPT_BY_KEY = new Map(
  phrases.filter(({ keys }) => keys.length === 1).map(({ keys, concept }) => [keys[0], concept]),
)

const foldName = (name: string): string[] =>
  splitWords(name.replace(/\b[IVX]+\b(?!\.)/g, (numeral) => parseRomanNumeral(numeral.toLowerCase()) ?? numeral)).map(
    foldWord,
  )

const isGeneric = (key: string): boolean => CONCEPT_BY_KEY.has(key) || streetTypeKeys.has(key) || fillerKeys.has(key)

const listShares = (name: string, isStreet: boolean): [term: string, share: number][] => {
  const keys = foldName(name)
  const specificKeys = keys.some((key) => !isGeneric(key)) ? keys.filter((key) => !isGeneric(key)) : keys
  const specificShare = specificKeys.length < keys.length ? FULL_SHARE - GENERIC_SHARE : FULL_SHARE
  const shares: [string, number][] = keys.map((key) => [
    key,
    specificKeys.includes(key) ? specificShare / specificKeys.length : GENERIC_SHARE,
  ])

  for (const concept of keys.map((key) => CONCEPT_BY_KEY.get(key))) {
    if (concept) {
      shares.push([getConceptTerm(concept), GENERIC_SHARE])
    }
  }
  const surname = specificKeys.findLast((key) => !isNumberWord(key))
  if (isStreet && surname) {
    shares.push([surname, keys.some(isNumberWord) ? NUMBERED_STREET_SURNAME_SHARE : SURNAME_SHARE])
  }
  // "East Point" is also typed as one word.
  const compound = isStreet ? /\p{L}+-\p{L}+/u.exec(name)?.[0] : name
  if (compound && foldName(compound).length === 2) {
    shares.push([foldWord(splitWords(compound).join('')), FULL_SHARE / 2])
  }
  return shares
}

/** Maps each term of the feature's names and category to the largest share that it has of any name. */
export const listNameTerms = ({ category, name, aliases }: SearchFeature): Map<string, number> => {
  const displayedNames = Object.values(name ?? {})
  const shareByTerm = new Map([[getConceptTerm(category), GENERIC_SHARE]])
  for (const text of new Set([...displayedNames, ...aliases])) {
    const weight = displayedNames.includes(text) ? 1 : ALIAS_WEIGHT
    for (const [term, share] of listShares(text, category === 'street')) {
      shareByTerm.set(term, Math.max(shareByTerm.get(term) ?? 0, Math.ceil(share * weight)))
    }
  }
  return shareByTerm
}

export const listContextTerms = ({ address, area, district }: SearchFeature): string[] => {
  const keys = [address, area, district].flatMap((name) => Object.values(name ?? {})).flatMap(foldName)
  const terms = keys
    .filter((key) => !fillerKeys.has(key))
    .map((key) => (streetTypeKeys.has(key) ? getConceptTerm(CONCEPT_BY_KEY.get(key) ?? 'deadEnd') : key))
  return [...new Set(terms)]
}
