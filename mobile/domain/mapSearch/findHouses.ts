import { foldName, foldWord, isNumberWord, splitWords } from './foldText'
import type { QueryWord } from './parseQuery'
import type { Hit } from './scoreFeatures'
import { readText } from './SearchIndex'

const EXACT_HOUSE_POINTS = 24
/** For another letter or block of the same number. */
const SIMILAR_HOUSE_POINTS = 14

/**
 * Returns the query's numbers that are not part of the street's name, each with the letter that follows it. Returns
 * none when the query lacks a number of the name: "Gldani 3" is not house 3 of "Gldani Microdistrict 1".
 */
const listHouseWords = ({ index, featureIndex }: Hit, words: QueryWord[]): string[] => {
  const nameWords = new Set<QueryWord>()
  for (const number of foldName(readText(index, index.names[featureIndex], 'ka')).filter(isNumberWord)) {
    const nameWord = words.find((word) => word.numberKey === number && !nameWords.has(word))
    if (!nameWord) {
      return []
    }
    nameWords.add(nameWord)
  }
  return words.flatMap((word, position) => {
    if (!isNumberWord(word.text) || word.optionalFor === 'all' || nameWords.has(word)) {
      return []
    }
    const nextText = words[position + 1]?.text ?? ''
    return /^[a-gv]$/.test(nextText) ? [word.text + nextText] : [word.text]
  })
}

/** Returns the houses of `street` that have the query's house number. Each outranks its street. */
export const findHouses = (street: Hit, words: QueryWord[]): Hit[] => {
  const { index, featureIndex } = street
  const { houseOffsets, houseFirstNumbers, houseLastNumbers, houseTexts } = index
  const houseWords = words.some(({ text }) => isNumberWord(text)) ? listHouseWords(street, words) : []
  if (houseWords.length === 0) {
    return []
  }
  const houseNumber = parseInt(houseWords[0], 10)
  const queryKey = foldWord(houseWords.join(' '))

  const hits: Hit[] = []
  for (let houseIndex = houseOffsets[featureIndex]; houseIndex < houseOffsets[featureIndex + 1]; houseIndex++) {
    const firstNumber = houseFirstNumbers[houseIndex]
    const isOnSameSide = (houseNumber - firstNumber) % 2 === 0
    if (isOnSameSide && firstNumber <= houseNumber && houseNumber <= houseLastNumbers[houseIndex]) {
      const numberWords = splitWords(readText(index, houseTexts[houseIndex], 'en')).filter(isNumberWord)
      const points = foldWord(numberWords.join(' ')) === queryKey ? EXACT_HOUSE_POINTS : SIMILAR_HOUSE_POINTS
      hits.push({ ...street, houseIndex, score: street.score + points })
    }
  }
  return hits
}
