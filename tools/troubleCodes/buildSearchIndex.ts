import { toLowerCaseLatin } from '../../mobile/domain/text/transliterate'
import type { CodeRow, SearchIndex, WordIndex } from '../../mobile/domain/troubleCodes/catalogTables'
import { SYSTEM_LETTERS } from '../../mobile/domain/troubleCodes/codeFormat'
import { splitWords } from '../../mobile/domain/troubleCodes/wordStems'
import type { LocalizedText } from '../../mobile/domain/troubleCodes/troubleCode'
import type { CatalogSource } from './readSource'

interface IndexedTables {
  texts: LocalizedText[]
  codes: string[]
  rows: CodeRow[]
}

const containsPhrase = (text: string, phrase: string): boolean =>
  ` ${splitWords(text).join(' ')} `.includes(` ${splitWords(phrase).join(' ')} `)

const listSearchWords = ({ ka, en, ru }: LocalizedText, synonymRows: CatalogSource['synonyms']): string[] => {
  const synonyms = synonymRows.filter(({ phrase }) => containsPhrase(en, phrase)).map((row) => row.synonyms)
  return splitWords([ka, en, ru, ...synonyms].join(' '))
}

const buildWordIndex = (wordsByText: string[][]): WordIndex => {
  const textIndexesByWord = new Map<string, Set<number>>()
  wordsByText.forEach((words, textIndex) => {
    for (const word of words) {
      textIndexesByWord.set(word, (textIndexesByWord.get(word) ?? new Set<number>()).add(textIndex))
    }
  })
  const entries = [...textIndexesByWord].sort(([left], [right]) => (left < right ? -1 : 1))
  return {
    words: entries.map(([word]) => word),
    textIndexes: entries.map(([, textIndexes]) => JSON.stringify([...textIndexes])),
  }
}

/** Common codes come first. The rest keep their numeric order, since the low numbers are the oldest and most used. */
const rankCodeIndexes = (codes: string[], commonCodes: string[]): number[] => {
  const otherCodeIndexes = SYSTEM_LETTERS.flatMap((letter) =>
    codes.flatMap((code, codeIndex) => (code.startsWith(letter) ? codeIndex : [])),
  )
  return [...new Set([...commonCodes.map((code) => codes.indexOf(code)), ...otherCodeIndexes])]
}

/** Indexes the meaning and the title of every code. `commonCodes` is in descending order of frequency. */
export const buildSearchIndex = (
  { texts, codes, rows }: IndexedTables,
  commonCodes: string[],
  synonymRows: CatalogSource['synonyms'],
): SearchIndex => {
  const rankedCodeIndexes = rankCodeIndexes(codes, commonCodes)
  const ranksByText = texts.map((): number[] => [])
  rankedCodeIndexes.forEach((codeIndex, rank) => {
    const [component, designator, qualifiers, failure, title] = rows[codeIndex]
    for (const textIndex of [component, designator, qualifiers, failure, title]) {
      if (textIndex) {
        ranksByText[textIndex].push(rank)
      }
    }
  })

  const wordsByText = texts.map((text, textIndex) =>
    ranksByText[textIndex].length > 0 ? listSearchWords(text, synonymRows) : [],
  )
  const romanizedWordsByText = wordsByText.map((words) =>
    words.map(toLowerCaseLatin).filter((word) => !words.includes(word)),
  )
  return {
    nativeWords: buildWordIndex(wordsByText),
    romanizedWords: buildWordIndex(romanizedWordsByText),
    rankedCodeIndexes: JSON.stringify(rankedCodeIndexes),
    ranksByText: ranksByText.map((ranks) => JSON.stringify(ranks)),
  }
}
