const WORD_PATTERN = /[a-z0-9а-яა-ჰ]+/g
const MIN_STEM_LENGTH = 3

/** Case and number endings. The Georgian ones include the vowel that a noun such as სარქველი drops in the genitive. */
const ENDING_PATTERN =
  /(ing|s|ами|ями|ого|его|ому|ов|ев|[аяоеыи][мх]|[аеиоуыюяйь]{1,2}|ე?ლ(ები|ის)|ელი|ებ(ის|ით|ი)|ის|ით|ში|ზე|[აეის])$/

/** Drivers add these words to a query, but they narrow nothing. */
const FILLER_WORD_PATTERN = /^(the|my|car|error|codes?|dtc|ошибк.|коды?|машин.|შეცდომ.*|კოდი|მანქან.*)$/

export const splitWords = (text: string): string[] =>
  text
    .toLowerCase()
    .replace(/ё/g, 'е')
    .replace(/\ba\/c\b/g, 'aircon')
    .match(WORD_PATTERN) ?? []

export const getStem = (word: string): string => {
  const stem = word.replace(ENDING_PATTERN, '')
  return stem.length < MIN_STEM_LENGTH ? word : stem
}

/** Filler words count only when `query` has no others. */
export const listQueryWords = (query: string): string[] => {
  const words = splitWords(query)
  const significantWords = words.filter((word) => !FILLER_WORD_PATTERN.test(word))
  return significantWords.length > 0 ? significantWords : words
}

export const listQueryStems = (query: string): string[] => [...new Set(listQueryWords(query).map(getStem))]
