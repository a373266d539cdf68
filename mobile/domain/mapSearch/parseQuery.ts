import { isNumberWord, listInflections, listWordKeys, parseRomanNumeral, splitWords } from './foldText'
import { getKeywords, type Keyword } from './keywords'

const MAX_WORD_COUNT = 10
const MAX_WORD_LENGTH = 30
const MIN_KEYWORD_PREFIX_LENGTH = 4

/** What a Latin letter may become with the next keystroke. */
const DIGRAPH_ENDINGS: Record<string, string> = { k: 'h', s: 'h', z: 'h', c: 'h', t: 's' }

export interface QueryWord {
  text: string
  /** The key of each way to read the word. */
  keys: string[]
  /** The word joined with a neighbour, or completed to a digraph. These keys tolerate no typo. */
  extendedKeys: string[]
  /** The word as a whole term: a number, or the digits of a Roman numeral. */
  numberKey: string | null
  /** The categories and street types of the keywords that the word is part of. */
  concepts: string[]
  /** Which results may lack the word. */
  optionalFor: 'none' | 'streets' | 'all'
}

export interface Query {
  words: QueryWord[]
  /** Set when the whole query is one keyword, such as "gas station". */
  concept: string | null
}

const getOptionalFor = (text: string, keys: string[], isLast: boolean): QueryWord['optionalFor'] => {
  const { fillerKeys, streetTypeKeys, givenNameKeys } = getKeywords()
  if (isNumberWord(text)) {
    const isPostalCode = /^\d{4}$/.test(text)
    return isPostalCode ? 'all' : 'streets'
  }
  const isInitial = keys.some((key) => key.length === 1)
  if (fillerKeys.has(keys[0]) || (isInitial && !isLast)) {
    return 'all'
  }
  return isInitial || keys.some((key) => streetTypeKeys.has(key) || givenNameKeys.has(key)) ? 'streets' : 'none'
}

const createWord = (text: string, position: number, texts: string[]): QueryWord => {
  const isLast = position === texts.length - 1
  const keys = listWordKeys(text)
  const optionalFor = getOptionalFor(text, keys, isLast)
  if (isNumberWord(text)) {
    return { text, keys: [], extendedKeys: [], numberKey: keys[0], concepts: [], optionalFor }
  }
  const nextText = isLast ? DIGRAPH_ENDINGS[text.slice(-1)] : texts[position + 1]
  const extendedTexts = [(texts[position - 1] ?? '') + text, text + (nextText ?? '')]
  const extendedKeys = extendedTexts.filter((extendedText) => extendedText !== text).flatMap(listWordKeys)
  return { text, keys, extendedKeys, numberKey: parseRomanNumeral(text), concepts: [], optionalFor }
}

const matchesKeywordKey = (word: QueryWord | undefined, keywordKey: string): boolean =>
  word !== undefined &&
  word.keys.some(
    (key) =>
      key === keywordKey ||
      (key.length >= MIN_KEYWORD_PREFIX_LENGTH && keywordKey.startsWith(key)) ||
      (key.startsWith(keywordKey) && listInflections(key).includes(keywordKey)),
  )

const addConcept = (words: QueryWord[], { concept, keys }: Keyword): void => {
  for (let start = 0; start + keys.length <= words.length; start++) {
    if (keys.every((key, offset) => matchesKeywordKey(words[start + offset], key))) {
      words.slice(start, start + keys.length).forEach((word) => word.concepts.push(concept))
    }
  }
}

export const parseQuery = (text: string): Query => {
  const { phrases } = getKeywords()
  const words = splitWords(text)
    .slice(0, MAX_WORD_COUNT)
    .map((wordText) => wordText.slice(0, MAX_WORD_LENGTH))
    .map(createWord)
  phrases.forEach((phrase) => addConcept(words, phrase))
  const wholePhrase = phrases.find(
    ({ keys }) => keys.length === words.length && keys.every((key, position) => words[position].keys.includes(key)),
  )
  const hasRequiredWord = words.some((word) => word.optionalFor === 'none')
  return {
    words: hasRequiredWord ? words : words.map((word) => ({ ...word, optionalFor: 'none' })),
    concept: wholePhrase?.concept ?? null,
  }
}
