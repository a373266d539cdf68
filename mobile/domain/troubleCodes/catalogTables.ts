// Tables with thousands of rows hold each row as JSON text, which is parsed when it is used. A JavaScript engine loads a
// string several times faster than an array or object literal, and a lookup reads only a few rows.

import type { Language } from '../settings/settings'
import type { Symptom } from '../symptoms/symptom'
import type { TroubleCode } from './troubleCode'

/** An index into each list of `CatalogTables.texts`. Text 0 is empty. */
export type TextIndex = number

export type CodeRow = [
  component: TextIndex,
  designator: TextIndex,
  qualifiers: TextIndex,
  failure: TextIndex,
  title: TextIndex,
  profileIndex: number,
]

/** What many codes have in common. `explanation` lists sentences. */
export type ProfileRow = [explanation: TextIndex[], advice: TextIndex, causes: TextIndex[], assessmentIndex: number]

export type Assessment = Pick<TroubleCode, 'isMeaningConfirmed' | 'mechanic' | 'urgency' | 'isMisfire' | 'stopReason'>

export interface WordIndex {
  /** Sorted. */
  words: string[]
  /** For each word, the JSON list of the texts that it finds. */
  textIndexes: string[]
}

export interface SearchIndex {
  nativeWords: WordIndex
  /** The Georgian and Russian words in Latin letters. */
  romanizedWords: WordIndex
  /** The JSON list of indexes into `codes`, the likeliest code first. A position in this list is a rank. */
  rankedCodeIndexes: string
  /** For each text, the JSON list of the ranks of the codes whose meaning or title contains it. */
  ranksByText: string[]
}

/** The contents of assets/troubleCodes/catalog.json, which `npm run codes:build` writes. */
export interface CatalogTables {
  texts: Record<Language, string[]>
  /** Sorted. */
  codes: string[]
  /** For each code, its `CodeRow` as JSON. */
  rows: string[]
  /** Each is a `ProfileRow` as JSON. */
  profiles: string[]
  assessments: Assessment[]
  commonCodes: string[]
  searchIndex: SearchIndex
  symptoms: Symptom[]
}
