import type { Language } from '../settings/settings'
import type { CatalogTables } from './catalogTables'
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

export const describeCode = ({ texts, codes, rows, profiles }: CatalogTables, code: string): TroubleCode => {
  const [codeIndex] = findPrefixRange(codes, code)
  if (codes[codeIndex] !== code) {
    return describeUnlistedCode(code)
  }

  const [component, designator, qualifiers, failure, profileIndex] = rows[codeIndex]
  const { title, explanation, advice, causes, ...assessment } = profiles[profileIndex]
  const meaning = localizeText((language) =>
    composeMeaning([component, designator, qualifiers, failure].map((textIndex) => texts[textIndex][language])),
  )
  return {
    ...assessment,
    code,
    system: getCodeSystem(code),
    kind: 'standard',
    title: title === null ? meaning : texts[title],
    meaning,
    explanation: localizeText((language) => explanation.map((textIndex) => texts[textIndex][language]).join(' ')),
    advice: advice === null ? null : texts[advice],
    causes: causes.map((textIndex) => texts[textIndex]),
  }
}
