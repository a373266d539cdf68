// A key has one ASCII character for each group of sounds that some spelling does not tell apart: k is კ, ქ and ყ;
// c is ts; h is kh and h; j is j and zh; C is ch; S is sh. A mistyped Georgian letter is therefore one edit of the key.
// Packs store keys, so a change to `splitWords` or `foldWord` needs a new format version.
import { toLowerCaseLatin } from '../text/transliterate'

type Spellings = Record<string, string>

const SOUND = /t?ch|shch|sh|tsh|t[sz]|d?zh|dj|[kgpt]h|ck|[a-z]/g

const COMMON_SPELLINGS: Spellings = {
  ch: 'C',
  tch: 'C',
  sh: 'S',
  shch: 'S',
  ts: 'c',
  tz: 'c',
  tsh: 'ch',
  zh: 'j',
  dzh: 'j',
  dj: 'j',
  kh: 'h',
  gh: 'g',
  ph: 'p',
  f: 'p',
  th: 't',
  q: 'k',
}

const ENGLISH_SPELLINGS: Spellings = { ...COMMON_SPELLINGS, c: 'k', ck: 'k', w: 'v', x: 'ks', y: 'i' }

/** Georgians write Latin by the keys of their keyboard: `mcxeta`, `wyaltubo`. */
const KEYBOARD_SPELLINGS: Spellings = { ...COMMON_SPELLINGS, w: 'c', x: 'h', y: 'k' }

/** The same keys with Shift, which writers leave out: `wiatura`. */
const SHIFTED_KEYBOARD_SPELLINGS: Spellings = { ...KEYBOARD_SPELLINGS, c: 'C', w: 'C' }

/** `მე-9`, `1-ლი`, `9th` or `9-я`. Either group holds the number. */
const ORDINAL = /(?:მე-?)?(\d+)(?:-?(?:ე?ლი|st|nd|rd|th)|-(?:ე|[а-я]{1,2}))(?![a-zа-яა-ჰ])|მე-?(\d+)/g

const ROMAN_NUMERALS = 'i ii iii iv v vi vii viii ix x xi xii xiii xiv xv xvi xvii xviii xix xx'.split(' ')

/** Returns lower-case Latin words and numbers. An ordinal becomes its number, and `12ა` stays one word. */
export const splitWords = (text: string): string[] =>
  toLowerCaseLatin(text.toLowerCase().replace(ORDINAL, ' $1$2 '))
    .normalize('NFD')
    .replace(/[\u0300-\u036F'’`ʼ]/g, '')
    .replace(/ı/g, 'i')
    .match(/\d+[a-z](?![a-z])|\d+|[a-z]+/g) ?? []

const foldSpelling = (word: string, spellings: Spellings): string =>
  word.replace(SOUND, (sound) => spellings[sound] ?? sound).replace(/(\D)\1+/g, '$1')

/** Returns the key under which a word from `splitWords` is indexed. */
export const foldWord = (word: string): string => foldSpelling(word, ENGLISH_SPELLINGS)

export const foldText = (text: string): string[] => splitWords(text).map(foldWord)

/** Returns the key of each way to read a typed word, with that of `foldWord` first. */
export const listWordKeys = (word: string): string[] => [
  ...new Set(
    [ENGLISH_SPELLINGS, KEYBOARD_SPELLINGS, SHIFTED_KEYBOARD_SPELLINGS].map((spellings) =>
      foldSpelling(word, spellings),
    ),
  ),
]

/** Returns the digits of a lower-case Roman numeral up to 20. */
export const parseRomanNumeral = (word: string): string | null =>
  ROMAN_NUMERALS.includes(word) ? String(ROMAN_NUMERALS.indexOf(word) + 1) : null

/** Like `foldText`, but an upper-case Roman numeral becomes its number. */
export const foldName = (name: string): string[] =>
  foldText(name.replace(/\b[IVX]+\b(?!\.)/g, (numeral) => parseRomanNumeral(numeral.toLowerCase()) ?? numeral))

export const isNumberWord = (word: string): boolean => /^\d/.test(word)

const CASE_ENDINGS = ['', 'a', 'e', 'i', 'o', 'u', 's', 'as', 'es', 'is', 'os', 'us']
const MIN_STEM_LENGTH = 3

/** Returns the nominative and genitive forms that `key` may have. Most are not words, and match nothing. */
export const listInflections = (key: string): string[] => {
  const stem = key.replace(/[aeiou]s?$|(?<=[^aeiou])s$/, '')
  if (stem.length < MIN_STEM_LENGTH) {
    return []
  }
  // A Georgian genitive can drop the stem's last vowel: ყვარელი, ყვარლის.
  const contractedStem = stem.replace(/[aeo]([lmnr])$/, '$1')
  const expandedStems = ['a', 'e', 'o'].map((vowel) => stem.replace(/(?<=[^aeiou])([lmnr])$/, `${vowel}$1`))
  return [
    ...CASE_ENDINGS.map((ending) => stem + ending),
    `${contractedStem}is`,
    ...(key.endsWith('is') ? expandedStems.map((expandedStem) => `${expandedStem}i`) : []),
  ]
}
