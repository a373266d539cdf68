import { foldName, foldWord, isNumberWord, splitWords } from './foldText'
import type { QueryWord } from './parseQuery'
import type { Hit } from './scoreFeatures'
import { readText } from './SearchIndex'

const EXACT_HOUSE_POINTS = 24
/** For another letter or block of the same number. */
const SIMILAR_HOUSE_POINTS = 14
/** When the query lacks a number of the street's name: "Gldani 3" is rarely house 3 of "Gldani Microdistrict 1". */
const UNTYPED_NUMBER_PENALTY = 25

interface HouseQuery {
  /** The query's numbers that are not part of the street's name, each with the letter that follows it. */
  houseWords: string[]
  penalty: number
}

const parseHouseQuery = (streetName: string, words: QueryWord[]): HouseQuery => {
  const untypedNumbers = new Set(foldName(streetName).filter(isNumberWord))
  const houseWords = words.flatMap(({ text, numberKey, optionalFor }, position) => {
    if (untypedNumbers.delete(numberKey ?? '') || !isNumberWord(text) || optionalFor === 'all') {
      return []
    }
    const nextText = words[position + 1]?.text ?? ''
    return /^[a-gv]$/.test(nextText) ? [text + nextText] : [text]
  })
  return { houseWords, penalty: untypedNumbers.size > 0 ? UNTYPED_NUMBER_PENALTY : 0 }
}

/** Returns the houses of `street` that have the query's house number. */
export const findHouses = (street: Hit, words: QueryWord[]): Hit[] => {
  const { index, featureIndex } = street
  const { houseOffsets, houseFirstNumbers, houseLastNumbers, houseTexts } = index
  if (houseOffsets[featureIndex] === houseOffsets[featureIndex + 1] || !words.some(({ numberKey }) => numberKey)) {
    return []
  }
  const { houseWords, penalty } = parseHouseQuery(readText(index, index.names[featureIndex], 'ka'), words)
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
      hits.push({ ...street, houseIndex, score: street.score + points - penalty })
    }
  }
  return hits
}
