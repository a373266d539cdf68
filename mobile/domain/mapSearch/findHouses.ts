import { foldName, foldWord, isNumberWord, splitWords } from './foldText'
import type { QueryWord } from './parseQuery'
import type { Hit } from './scoreFeatures'
import { readText } from './SearchIndex'

/** For any letter or block of the query's number. */
const HOUSE_POINTS = 14
/** Added for the part of the query's number that a house spells out: `12` is two thirds of `12a`. */
const COVERAGE_POINTS = 10
/** When the query lacks a number of the street's name: "Gldani 3" is rarely house 3 of "Gldani Microdistrict 1". */
const UNTYPED_NUMBER_PENALTY = 25

/** The first letters of the Georgian, Latin and Russian alphabets. */
const HOUSE_LETTER = /^[a-gv]$/

interface HouseQuery {
  /** The query's numbers that are not part of the street's name, each with the letter that follows it. */
  houseWords: string[]
  penalty: number
}

const parseHouseQuery = (streetName: string, words: QueryWord[]): HouseQuery => {
  const untypedNumbers = new Set(foldName(streetName).filter(isNumberWord))
  const houseWords: string[] = []
  words.forEach(({ text, numberKey, optionalFor }, position) => {
    if (numberKey && untypedNumbers.has(numberKey)) {
      untypedNumbers.delete(numberKey)
    } else if (isNumberWord(text) && optionalFor !== 'all') {
      const nextText = words[position + 1]?.text ?? ''
      houseWords.push(HOUSE_LETTER.test(nextText) ? text + nextText : text)
    }
  })
  return { houseWords, penalty: untypedNumbers.size > 0 ? UNTYPED_NUMBER_PENALTY : 0 }
}

const scoreHouse = (houseText: string, queryKey: string): number => {
  const houseKey = foldWord(splitWords(houseText).filter(isNumberWord).join(' '))
  const coverage = queryKey.startsWith(houseKey) ? houseKey.length / queryKey.length : 0
  return HOUSE_POINTS + COVERAGE_POINTS * coverage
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
      const points = scoreHouse(readText(index, houseTexts[houseIndex], 'en'), queryKey)
      hits.push({ ...street, houseIndex, score: street.score + points - penalty })
    }
  }
  return hits
}
