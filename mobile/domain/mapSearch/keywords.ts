import { foldText } from './foldText'
import { CATEGORY_KEYWORDS, FILLER_WORDS, GIVEN_NAMES, STREET_TYPE_KEYWORDS } from './vocabulary'

export interface Keyword {
  /** A category or a street type. */
  concept: string
  /** The key of each word of the phrase. */
  keys: string[]
}

interface Keywords {
  phrases: Keyword[]
  streetTypeKeys: Set<string>
  givenNameKeys: Set<string>
  fillerKeys: Set<string>
}

const listPhrases = (table: Record<string, string>): Keyword[] =>
  Object.entries(table).flatMap(([concept, phrases]) =>
    phrases.split(', ').map((phrase) => ({ concept, keys: foldText(phrase) })),
  )

let keywords: Keywords | undefined

/** Folds the vocabulary on the first call. */
export const getKeywords = (): Keywords =>
  (keywords ??= {
    phrases: listPhrases({ ...STREET_TYPE_KEYWORDS, ...CATEGORY_KEYWORDS }),
    streetTypeKeys: new Set(Object.values(STREET_TYPE_KEYWORDS).flatMap(foldText)),
    givenNameKeys: new Set(foldText(GIVEN_NAMES)),
    fillerKeys: new Set(foldText(FILLER_WORDS)),
  })

/** The index term that every keyword of `concept` finds. No word's key starts with `#`. */
export const getConceptTerm = (concept: string): string => `#${concept}`
