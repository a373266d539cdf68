import { foldWord } from '../mapSearch/foldText'
import { toLowerCaseLatin } from './transliterate'

const ACCENTS_AND_SEPARATORS = /[\u0300-\u036F]|[\s.-]/g

const getSpellingKey = (text: string): string => text.toLowerCase().normalize('NFD').replace(ACCENTS_AND_SEPARATORS, '')

/** A soft c is written as s in the other scripts: Mercedes, мерседес. */
const getSoundKey = (text: string): string => foldWord(toLowerCaseLatin(text).replace(/c(?=[eiy])/g, 's'))

const isLatin = (text: string): boolean => toLowerCaseLatin(text) === text.toLowerCase()

/**
 * Keeps the items whose text contains every word of `query`, ignoring case, accents, spaces, dots and hyphens.
 * A word in Georgian or Cyrillic letters also matches by its sound.
 */
export const filterByQuery = <Item>(items: readonly Item[], query: string, getText: (item: Item) => string): Item[] => {
  const words = query
    .split(/\s+/)
    .map(getSpellingKey)
    .map((spellingKey) => ({ spellingKey, soundKey: isLatin(spellingKey) ? null : getSoundKey(spellingKey) }))
  const needsSoundKeys = !isLatin(query)

  return items.filter((item) => {
    const textKey = getSpellingKey(getText(item))
    const textSoundKey = needsSoundKeys ? getSoundKey(textKey) : ''
    return words.every(
      ({ spellingKey, soundKey }) =>
        textKey.includes(spellingKey) || (soundKey !== null && textSoundKey.includes(soundKey)),
    )
  })
}
