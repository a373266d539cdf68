import { spellOrdinal } from './spellOrdinal'

const ROAD_WORDS = [
  'ქუჩა',
  'გამზირი',
  'ხეივანი',
  'შესახვევი',
  'ჩიხი',
  'მოედანი',
  'გზატკეცილი',
  'გზა',
  'სანაპირო',
  'აღმართი',
  'დაღმართი',
  'ხიდი',
  'გასასვლელი',
]

const ABBREVIATIONS: Partial<Record<string, string>> = {
  'ქ.': 'ქუჩა',
  'გამზ.': 'გამზირი',
  'შეს.': 'შესახვევი',
  'შესახ.': 'შესახვევი',
  'გზატკ.': 'გზატკეცილი',
  'წმ.': 'წმინდა',
  'კვ.': 'კვარტალი',
  'მ/რ': 'მიკრორაიონი',
  კმ: 'კილომეტრი',
}

const ROMAN_UNITS = ['', 'I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX']

/** Reads "მე-3", "3-ე", "1-ლი" and Roman numerals up to XXXIX. */
const parseOrdinal = (word: string): number | null => {
  const roman = /^(?=.)(X{0,3})(IX|IV|V?I{0,3})$/.exec(word)
  if (roman) {
    return roman[1].length * 10 + ROMAN_UNITS.indexOf(roman[2])
  }
  const arabic = /^მე-?([1-9]\d?)$|^([1-9]\d?)-(?:ე|ლი|ელი)$/.exec(word)
  return arabic && Number(arabic[1] ?? arabic[2])
}

const expandWord = (word: string, index: number): string => {
  const ordinal = parseOrdinal(word.replace(/-ი?ს$/, ''))
  if (ordinal) {
    return word.endsWith('ს') ? `${spellOrdinal(ordinal).slice(0, -1)}ის` : spellOrdinal(ordinal)
  }
  // At the start of a name, "ქ." is an initial like any other. Initials are not spoken.
  const expansion = index === 0 && word === 'ქ.' ? undefined : ABBREVIATIONS[word]
  return expansion ?? (/^[ა-ჰ]{1,2}\.$/.test(word) ? '' : word)
}

/**
 * Turns a street's name into the words that follow a turn: "onto Kostava Street".
 * Returns null for a name with letters of another script, which eSpeak NG would read in another language.
 */
export const toStreetPhrase = (streetName: string): string | null => {
  const words = streetName
    .replace(/\(.*?\)|["„“”]/g, ' ')
    .replaceAll('.', '. ')
    .trim()
    .split(/\s+/)
    .map(expandWord)
    .filter(Boolean)
  const phrase = words.join(' ')
  if (!/[ა-ჰ]/.test(phrase) || /(?![ა-ჰ])\p{L}/u.test(phrase)) {
    return null
  }
  return ROAD_WORDS.includes(words[words.length - 1]) ? `${phrase.replace(/ი$/, '')}ზე` : phrase
}
