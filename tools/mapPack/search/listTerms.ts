import type { LocalizedName } from '../../../mobile/domain/mapPack/LocalizedName'
import type { MapCategory } from '../../../mobile/domain/mapSearch/categories'
import { foldName, foldWord, isNumberWord, splitWords } from '../../../mobile/domain/mapSearch/foldText'
import { getConceptTerm, getKeywords } from '../../../mobile/domain/mapSearch/keywords'
import { FULL_SHARE } from '../../../mobile/domain/mapSearch/searchFormat'
import type { SearchFeature } from './SearchFeature'

/** The share of a word such as "street" or "hotel", and of the feature's category. */
const GENERIC_SHARE = 15
/** Streets and landmarks are known by the last specific word of their name: "Rustaveli", "Sameba". */
const HEAD_WORD_SHARES: Partial<Record<MapCategory, number>> = { street: 85, worship: 80, castle: 80 }
/** Keeps "Nutsubidze 3rd Lane" below "Nutsubidze Street". */
const NUMBERED_NAME_WEIGHT = 0.5
const ALIAS_WEIGHT = 0.8
const FORMER_NAME_WEIGHT = 0.3

const { phrases, streetTypeKeys, fillerKeys } = getKeywords()
const CONCEPT_BY_KEY = new Map(
  phrases.filter(({ keys }) => keys.length === 1).map(({ keys, concept }) => [keys[0], concept]),
)

const isGeneric = (key: string): boolean => CONCEPT_BY_KEY.has(key) || streetTypeKeys.has(key) || fillerKeys.has(key)

const listShares = (name: string, category: MapCategory): [term: string, share: number][] => {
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
  const headWord = specificKeys.findLast((key) => !isNumberWord(key))
  if (headWord) {
    shares.push([headWord, (HEAD_WORD_SHARES[category] ?? 0) * (keys.some(isNumberWord) ? NUMBERED_NAME_WEIGHT : 1)])
  }
  // "East Point" is also typed as one word.
  const compound = category === 'street' ? /\p{L}+-\p{L}+/u.exec(name)?.[0] : name
  if (compound && foldName(compound).length === 2) {
    shares.push([foldWord(splitWords(compound).join('')), FULL_SHARE / 2])
  }
  return shares
}

/** Maps each term of the feature's names and category to the largest share that it has of any name. */
export const listNameTerms = ({ category, name, aliases, formerNames }: SearchFeature): Map<string, number> => {
  const weightByName = new Map([
    ...formerNames.map((text) => [text, FORMER_NAME_WEIGHT] as const),
    ...aliases.map((text) => [text, ALIAS_WEIGHT] as const),
    ...Object.values(name ?? {}).map((text) => [text, 1] as const),
  ])
  const shareByTerm = new Map([[getConceptTerm(category), GENERIC_SHARE]])
  for (const [text, weight] of weightByName) {
    for (const [term, share] of listShares(text, category)) {
      shareByTerm.set(term, Math.max(shareByTerm.get(term) ?? 0, Math.ceil(share * weight)))
    }
  }
  return shareByTerm
}

/** Leaves out filler words, and replaces a street type with its concept. */
export const listSignificantTerms = (name: string): string[] =>
  foldName(name)
    .filter((key) => !fillerKeys.has(key))
    .map((key) => {
      const concept = streetTypeKeys.has(key) && CONCEPT_BY_KEY.get(key)
      return concept ? getConceptTerm(concept) : key
    })

/** Thousands of features share the name object of their settlement or district. */
const contextTermCache = new WeakMap<LocalizedName, string[]>()

const listContextNameTerms = (name: LocalizedName): string[] => {
  const terms = contextTermCache.get(name) ?? Object.values(name).flatMap(listSignificantTerms)
  contextTermCache.set(name, terms)
  return terms
}

export const listContextTerms = ({ address, area, district }: SearchFeature): string[] => [
  ...new Set([address, area, district].flatMap((name) => (name ? listContextNameTerms(name) : []))),
]
