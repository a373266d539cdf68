import type { CatalogTables, CodeProfile, CodeRow } from '../../mobile/domain/troubleCodes/catalogTables'
import type { LocalizedText } from '../../mobile/domain/troubleCodes/troubleCode'
import { buildSearchIndex } from './buildSearchIndex'
import { buildSymptoms } from './buildSymptoms'
import type { CatalogSource } from './readSource'
import { EMPTY_TEXT, resolveCodes } from './resolveCodes'
import { pickText, splitList } from './sourceCells'

/** Returns a function that appends a value to `values`, unless an equal one is there, and returns its index. */
const createInterner = <Value>(values: Value[]): ((value: Value) => number) => {
  const indexesByKey = new Map<string, number>()
  return (value) => {
    const key = JSON.stringify(value)
    const index = indexesByKey.get(key) ?? values.push(value) - 1
    indexesByKey.set(key, index)
    return index
  }
}

export const buildCatalog = (source: CatalogSource): CatalogTables => {
  const texts: LocalizedText[] = []
  const profiles: CodeProfile[] = []
  const internText = createInterner(texts)
  const addProfile = createInterner(profiles)
  const addText = (text: LocalizedText): number => internText(pickText(text))
  addText(EMPTY_TEXT)

  const resolvedCodes = resolveCodes(source).sort((left, right) => (left.code < right.code ? -1 : 1))
  const rows = resolvedCodes.map(({ meaningParts, title, explanation, advice, causes, assessment }): CodeRow => {
    const [component, designator, qualifiers, failure] = meaningParts.map(addText)
    const profileIndex = addProfile({
      ...assessment,
      title: title && addText(title),
      explanation: explanation.map(addText),
      advice: advice && addText(advice),
      causes: causes.map(addText),
    })
    return [component, designator, qualifiers, failure, profileIndex]
  })

  const tables = { texts, codes: resolvedCodes.map(({ code }) => code), rows, profiles }
  const commonCodeGroups = [...new Set(source.commonCodes.map(({ codes }) => codes))].map((codes) => splitList(codes))
  return {
    ...tables,
    commonCodes: commonCodeGroups.map(([firstCode]) => firstCode),
    searchIndex: buildSearchIndex(tables, commonCodeGroups.flat(), source.synonyms),
    symptoms: buildSymptoms(source),
  }
}
