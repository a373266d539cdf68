const CYRILLIC_HOMOGLYPHS = 'АВЕЗКМНОРСТУХІЈЅ'
const LATIN_EQUIVALENTS = 'ABE3KMHOPCTYXIJS'

/** Soft hyphen, zero-width characters and bidirectional marks, which messengers add to copied text. */
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g
/** Whitespace, Unicode dashes, the minus sign, the katakana long vowel mark, quotes and Code 39 delimiters. */
const SEPARATORS = /[\s\-\u2010-\u2015\u2212\u30fc_.,*"'«»“”„]+/
const LABEL = /^\s*(VIN|ВИН|ВІН|ვინ)([\s-]*(CODE|КОД|კოდი))?[\s:#-]+/i

const replaceHomoglyph = (letter: string): string => LATIN_EQUIVALENTS[CYRILLIC_HOMOGLYPHS.indexOf(letter)] ?? letter

/** Splits typed or pasted `text` at its separators into upper-case tokens, without a leading "VIN:" label. */
export const tokenizeIdentifier = (text: string): string[] =>
  text
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(LABEL, '')
    .toUpperCase()
    .replace(/[\u0400-\u04ff]/g, replaceHomoglyph)
    .split(SEPARATORS)
    .filter((token) => token !== '')
