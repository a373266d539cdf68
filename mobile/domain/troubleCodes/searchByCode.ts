import { CODE_LENGTH, SYSTEM_LETTERS } from './codeFormat'
import { findPrefixRange } from './findPrefixRange'
import { listQueryWords } from './wordStems'

/** Cyrillic and Georgian letters that look or sound like those of a code, and the letter O in place of zero. */
const SUBSTITUTES: Record<string, string> = {
  0: 'oоო',
  p: 'рпპ',
  u: 'уუ',
  a: 'аა',
  b: 'вбბ',
  c: 'сც',
  d: 'дდ',
  e: 'еე',
  f: 'фფ',
}

const CODE_CHARACTERS = new Map(
  Object.entries(SUBSTITUTES).flatMap(([character, substitutes]) =>
    [...substitutes].map((substitute) => [substitute, character]),
  ),
)

/** Some scanners append a two-digit failure type, as in P0420-00. */
const WHOLE_CODE_PATTERN = /^[PCBU][0-3][0-9A-F]{3}(?=([0-9A-F]{2})?$)/
const PARTIAL_CODE_PATTERN = /^([PCBU]?)([0-9A-F]{0,4})$/

/** Without a digit or with a leading O, the text is a word, such as "code" or "O2". A lone letter starts a code. */
const CODE_ATTEMPT_PATTERN = /^(?![oоო]\d$).*\d|^[pcbu]$/

const toCodeCharacters = (word: string): string =>
  CODE_ATTEMPT_PATTERN.test(word)
    ? [...word].map((character) => (CODE_CHARACTERS.get(character) ?? character).toUpperCase()).join('')
    : ''

const parseWholeCode = (word: string): string[] => WHOLE_CODE_PATTERN.exec(toCodeCharacters(word))?.slice(0, 1) ?? []

const completeCode = (sortedCodes: string[], word: string): string[] => {
  const [partialCode, letter, digits = ''] = PARTIAL_CODE_PATTERN.exec(toCodeCharacters(word)) ?? []
  if (!partialCode) {
    return []
  }
  const letters = letter ? [letter] : SYSTEM_LETTERS
  // Drivers often leave out the leading zero: "420" for P0420.
  const isZeroMissing = digits.length === CODE_LENGTH - 2 && !digits.startsWith('0')
  const prefixes = (isZeroMissing ? [`0${digits}`, digits] : [digits]).flatMap((number) =>
    letters.map((systemLetter) => systemLetter + number),
  )
  const codes = prefixes.flatMap((prefix) => sortedCodes.slice(...findPrefixRange(sortedCodes, prefix)))
  return codes.length > 0 || letter ? codes : parseWholeCode(`p${word}`)
}

/** Returns the codes that `query` names or starts. A whole code is returned even when it is not in `sortedCodes`. */
export const searchByCode = (sortedCodes: string[], query: string): string[] => {
  const words = listQueryWords(query)
  const joinedWords = words.join('')
  const wholeCodes = [joinedWords, ...words].flatMap(parseWholeCode)
  return wholeCodes.length > 0 ? [...new Set(wholeCodes)] : completeCode(sortedCodes, joinedWords)
}
