import { foldWord } from '../mapSearch/foldText'
import { toLowerCaseLatin } from './transliterate'

const foldText = (text: string): string => text.toLowerCase().replace(/[\s.-]/g, '')

const foldSounds = (text: string): string => foldWord(toLowerCaseLatin(text).replace(/c(?=[eiy])/g, 's'))

/**
 * True when `text` contains every word of `query`, ignoring case, spaces, dots and hyphens.
 * A word in Georgian or Cyrillic letters also matches by its sound.
 */
export const matchesQuery = (text: string, query: string): boolean => {
  const foldedText = foldText(text)
  const isMatch = (word: string): boolean =>
    foldedText.includes(word) || (toLowerCaseLatin(word) !== word && foldSounds(foldedText).includes(foldSounds(word)))
  return query.split(/\s+/).map(foldText).every(isMatch)
}
