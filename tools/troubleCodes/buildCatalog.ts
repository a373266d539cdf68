import type { Assessment, CatalogTables, CodeRow, ProfileRow } from '../../mobile/domain/troubleCodes/catalogTables'
import type { LocalizedText } from '../../mobile/domain/troubleCodes/troubleCode'
import { buildSearchIndex } from './buildSearchIndex'
import { buildSymptoms } from './buildSymptoms'
import type { CatalogSource } from './readSource'
import { EMPTY_TEXT, resolveCodes } from './resolveCodes'
import { pickText, splitList } from './sourceCells'

/** A list of distinct values. `addValue` returns the index of a value, which it appends unless an equal one exists. */
const createPool = <Value>(): { values: Value[]; addValue: (value: Value) => number } => {
  const values: Value[] = []
  const indexesByKey = new Map<string, number>()
  const addValue = (value: Value): number => {
    const key = JSON.stringify(value)
    const index = indexesByKey.get(key) ?? values.push(value) - 1
    indexesByKey.set(key, index)
    return index
  }
  return { values, addValue }
}

export const buildCatalog = (source: CatalogSource): CatalogTables => {
  const texts = createPool<LocalizedText>()
  const profiles = createPool<ProfileRow>()
  const assessments = createPool<Assessment>()
  const addText = (text: LocalizedText): number => texts.addValue(pickText(text))
  addText(EMPTY_TEXT)

  const resolvedCodes = resolveCodes(source).sort((left, right) => (left.code < right.code ? -1 : 1))
  const codes = resolvedCodes.map(({ code }) => code)
  const rows = resolvedCodes.map(({ meaningParts, title, explanation, advice, causes, assessment }): CodeRow => {
    const [component, designator, qualifiers, failure] = meaningParts.map(addText)
    const profileIndex = profiles.addValue([
      explanation.map(addText),
      addText(advice),
      causes.map(addText),
      assessments.addValue(assessment),
    ])
    return [component, designator, qualifiers, failure, addText(title), profileIndex]
  })

  const listTexts = (language: keyof LocalizedText): string[] => texts.values.map((text) => text[language])
  const commonCodeGroups = [...new Set(source.commonCodes.map((row) => row.codes))].map((cell) => splitList(cell))
  return {
    texts: { ka: listTexts('ka'), en: listTexts('en'), ru: listTexts('ru') },
    codes,
    rows: rows.map((row) => JSON.stringify(row)),
    profiles: profiles.values.map((profile) => JSON.stringify(profile)),
    assessments: assessments.values,
    commonCodes: commonCodeGroups.map(([firstCode]) => firstCode),
    searchIndex: buildSearchIndex({ texts: texts.values, codes, rows }, commonCodeGroups.flat(), source.synonyms),
    symptoms: buildSymptoms(source),
  }
}
