import type { Symptom } from '../symptoms/symptom'
import type { LocalizedText, TroubleCode } from './troubleCode'

/** An index into `CatalogTables.texts`. Text 0 is empty in every language. */
export type TextIndex = number

export type CodeRow = [
  component: TextIndex,
  designator: TextIndex,
  qualifiers: TextIndex,
  failure: TextIndex,
  profileIndex: number,
]

/** Everything about a code except its meaning. Many codes share a profile. */
export interface CodeProfile extends Pick<
  TroubleCode,
  'isMeaningConfirmed' | 'mechanic' | 'urgency' | 'isMisfire' | 'stopReason'
> {
  title: TextIndex | null
  /** Sentences, in order. */
  explanation: TextIndex[]
  advice: TextIndex | null
  causes: TextIndex[]
}

/** `words` is sorted, and `textIndexes[i]` lists the texts that `words[i]` finds. */
export interface WordIndex {
  words: string[]
  textIndexes: TextIndex[][]
}

export interface SearchIndex {
  nativeWords: WordIndex
  /** The Georgian and Russian words in Latin letters. */
  romanizedWords: WordIndex
  /** Indexes into `codes`, the likeliest code first. A position in this list is a rank. */
  rankedCodeIndexes: number[]
  /** For each text, the ranks of the codes whose meaning or title contains it. */
  ranksByText: number[][]
}

/** The contents of assets/troubleCodes/catalog.json, which `npm run codes:build` writes. */
export interface CatalogTables {
  texts: LocalizedText[]
  /** Sorted. `rows[i]` describes `codes[i]`. */
  codes: string[]
  rows: CodeRow[]
  profiles: CodeProfile[]
  commonCodes: string[]
  searchIndex: SearchIndex
  symptoms: Symptom[]
}
