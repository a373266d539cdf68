import { foldWord } from '../mapSearch/foldText'
import { toLowerCaseLatin } from './transliterate'

const ACCENTS_AND_SEPARATORS = /[\u0300-\u036F]|[\s.-]/g

const getSpellingKey = (text: string): string => text.toLowerCase().normalize('NFD').replace(ACCENTS_AND_SEPARATORS, '')

/** A soft c is written as s in the other scripts: Mercedes, мерседес. */
const getSoundKey = (text: string): string => foldWord(toLowerCaseLatin(text).replace(/c(?=[eiy])/g, 's'))

const containsWord = (textKey: string, wordKey: string): boolean => {
  const isLatin = toLowerCaseLatin(wordKey) === wordKey
  return textKey.includes(wordKey) || (!isLatin && getSoundKey(textKey).includes(getSoundKey(wordKey)))
}

/**
 * True when `text` contains every word of `query`, ignoring case, accents, spaces, dots and hyphens.
 * A word in Georgian or Cyrillic letters also matches by its sound.
 */
export const matchesQuery = (text: string, query: string): boolean => {
  const textKey = getSpellingKey(text)
  return query.split(/\s+/).every((word) => containsWord(textKey, getSpellingKey(word)))
}
