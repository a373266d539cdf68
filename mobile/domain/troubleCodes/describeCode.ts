import type { Language } from '../settings/settings'
import type { CatalogTables, CodeRow, ProfileRow, TextIndex } from './catalogTables'
import { getCodeSystem } from './codeFormat'
import { describeUnlistedCode } from './describeUnlistedCode'
import { findPrefixRange } from './findPrefixRange'
import type { LocalizedText, TroubleCode } from './troubleCode'

export const localizeText = (getText: (language: Language) => string): LocalizedText => ({
  ka: getText('ka'),
  en: getText('en'),
  ru: getText('ru'),
})

/** "Component A (qualifiers): failure" needs no case or gender agreement between its parts in any language. */
const composeMeaning = ([component, designator, qualifiers, failure]: string[]): string =>
  [component, designator && `\u00A0${designator}`, qualifiers && ` (${qualifiers})`, failure && `: ${failure}`].join('')

export const describeCode = (tables: CatalogTables, code: string): TroubleCode => {
  const [codeIndex] = findPrefixRange(tables.codes, code)
  if (tables.codes[codeIndex] !== code) {
    return describeUnlistedCode(code)
  }

  const readTexts = (textIndexes: TextIndex[], joinTexts = (texts: string[]) => texts.join(' ')): LocalizedText =>
    localizeText((language) => joinTexts(textIndexes.map((textIndex) => tables.texts[language][textIndex])))

  const [component, designator, qualifiers, failure, title, profileIndex]: CodeRow = JSON.parse(tables.rows[codeIndex])
  const [explanation, advice, causes, assessmentIndex]: ProfileRow = JSON.parse(tables.profiles[profileIndex])
  const meaning = readTexts([component, designator, qualifiers, failure], composeMeaning)
  return {
    code,
    system: getCodeSystem(code),
    kind: 'standard',
    title: title ? readTexts([title]) : meaning,
    meaning,
    explanation: readTexts(explanation),
    advice: advice ? readTexts([advice]) : null,
    causes: causes.map((cause) => readTexts([cause])),
    ...tables.assessments[assessmentIndex],
  }
}
