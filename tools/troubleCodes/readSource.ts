import { readFileSync } from 'node:fs'
import path from 'node:path'
import { parse } from 'csv-parse/sync'
import type { LocalizedText } from '../../mobile/domain/troubleCodes/troubleCode'

type Row<Column extends string> = Record<Column, string>
export type TextRow<Column extends string = never> = Row<Column> & LocalizedText

/** One property for each file in source/. docs/trouble-codes.md describes the columns. */
export interface CatalogSource {
  codes: Row<'code' | 'component' | 'designator' | 'qualifiers' | 'failure' | 'isConfirmed'>[]
  components: TextRow<'family' | 'part'>[]
  qualifiers: TextRow[]
  failures: TextRow<'kind'>[]
  families: TextRow<'id' | 'mechanic' | 'urgency' | 'sensorUrgency' | 'causes' | 'sensorCauses' | 'wiringCause'>[]
  failureKinds: TextRow<'id' | 'causes' | 'mechanic' | 'minUrgency' | 'maxUrgency'>[]
  causes: TextRow<'id'>[]
  exceptions: Row<'component' | 'failure' | 'urgency' | 'stopReason' | 'causes'>[]
  commonCodes: TextRow<'codes' | 'field'>[]
  synonyms: Row<'phrase' | 'synonyms'>[]
  symptoms: Row<'id' | 'group' | 'urgency' | 'mechanic' | 'causes' | 'codes' | 'keywords'>[]
  symptomTexts: TextRow<'id' | 'field'>[]
}

const readTable = <Name extends keyof CatalogSource>(name: Name): CatalogSource[Name] =>
  parse(readFileSync(path.join(__dirname, 'source', `${name}.tsv`)), {
    columns: true,
    delimiter: '\t',
    quote: false,
  }) as CatalogSource[Name]

export const readSource = (): CatalogSource => ({
  codes: readTable('codes'),
  components: readTable('components'),
  qualifiers: readTable('qualifiers'),
  failures: readTable('failures'),
  families: readTable('families'),
  failureKinds: readTable('failureKinds'),
  causes: readTable('causes'),
  exceptions: readTable('exceptions'),
  commonCodes: readTable('commonCodes'),
  synonyms: readTable('synonyms'),
  symptoms: readTable('symptoms'),
  symptomTexts: readTable('symptomTexts'),
})
