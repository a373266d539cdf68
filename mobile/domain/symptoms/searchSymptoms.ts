import { toLowerCaseLatin } from '../text/transliterate'
import { listQueryStems, splitWords } from '../troubleCodes/wordStems'
import type { LocalizedText } from '../troubleCodes/troubleCode'
import type { Symptom } from './symptom'

/** Each word follows a space, in its own script and in Latin letters. */
const toSearchText = (texts: LocalizedText[], otherWords: string[]): string => {
  const text = splitWords([...texts.flatMap(Object.values), ...otherWords].join(' ')).join(' ')
  return ` ${text} ${toLowerCaseLatin(text)}`
}

/** Returns a search for the symptoms that have every word of a query, in any language. Matches in a title come first. */
export const createSymptomSearch = (symptoms: Symptom[]): ((query: string) => Symptom[]) => {
  const entries = symptoms.map((symptom) => ({
    symptom,
    titleText: toSearchText([symptom.title], symptom.keywords),
    detailText: toSearchText([symptom.occurrence, ...symptom.causes], symptom.relatedCodes),
  }))

  return (query) => {
    const wordStarts = listQueryStems(query).map((stem) => ` ${stem}`)
    if (wordStarts.length === 0) {
      return []
    }
    const countMatches = (text: string): number => wordStarts.filter((wordStart) => text.includes(wordStart)).length
    return entries
      .filter(({ titleText, detailText }) => countMatches(titleText + detailText) === wordStarts.length)
      .sort((left, right) => countMatches(right.titleText) - countMatches(left.titleText))
      .map(({ symptom }) => symptom)
  }
}
