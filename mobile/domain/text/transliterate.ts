const GEORGIAN_LETTERS = 'აბგდევზთიკლმნოპჟრსტუფქღყშჩცძწჭხჯჰ'
const GEORGIAN_IN_LATIN = 'a b g d e v z t i k l m n o p zh r s t u p k gh q sh ch ts dz ts ch kh j h'
const GEORGIAN_IN_CYRILLIC = 'а б г д е в з т и к л м н о п ж р с т у п к г к ш ч ц дз ц ч х дж х'

// Russian, then the additional letters of Ukrainian, Ossetian and Abkhaz. `-` stands for no letter.
const CYRILLIC_LETTERS = 'абвгдеёжзийклмнопрстуфхцчшщъыьэюяіїєґӕӷҕӡқҟԥҧҭҳҵҷҽҿҩџә'
const CYRILLIC_IN_LATIN =
  'a b v g d e e zh z i i k l m n o p r s t u f kh ts ch sh shch - i - e iu ia i i e g a gh gh dz k q p p t h ts ch ch ch o j -'

const createTable = (letters: string, spellings: string): Record<string, string> =>
  Object.fromEntries(spellings.split(' ').map((spelling, index) => [letters[index], spelling.replace('-', '')]))

const LATIN_TABLE = {
  ...createTable(GEORGIAN_LETTERS, GEORGIAN_IN_LATIN),
  ...createTable(CYRILLIC_LETTERS, CYRILLIC_IN_LATIN),
}
const CYRILLIC_TABLE = createTable(GEORGIAN_LETTERS, GEORGIAN_IN_CYRILLIC)

const GEORGIAN_WORD = /[\u10D0-\u10F0\u1C90-\u1CB0]+/g
const GEORGIAN_OR_CYRILLIC_WORD = /[\u10D0-\u10F0\u1C90-\u1CB0\u0400-\u052F]+/g

const replaceLetters = (text: string, table: Record<string, string>): string =>
  Array.from(text.toLowerCase(), (letter) => table[letter] ?? letter).join('')

/** Capitalises each replaced word, except the letter of a house number such as `12ა`. */
const replaceWords = (name: string, wordPattern: RegExp, table: Record<string, string>): string =>
  name.replace(wordPattern, (word, offset: number) => {
    const spelling = replaceLetters(word, table)
    return /\d/.test(name.charAt(offset - 1)) ? spelling : spelling.charAt(0).toUpperCase() + spelling.slice(1)
  })

/** Lowercases `text` and writes its Georgian and Cyrillic letters in Latin. */
export const toLowerCaseLatin = (text: string): string => replaceLetters(text, LATIN_TABLE)

/** Uses Georgia's national system without apostrophes, as road signs do: `ზედა მუქედი` gives `Zeda Mukedi`. */
export const romanizeName = (name: string): string => replaceWords(name, GEORGIAN_OR_CYRILLIC_WORD, LATIN_TABLE)

export const cyrillizeName = (name: string): string => replaceWords(name, GEORGIAN_WORD, CYRILLIC_TABLE)
