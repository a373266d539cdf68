import type { Assessment } from '../../mobile/domain/troubleCodes/catalogTables'
import { localizeText } from '../../mobile/domain/troubleCodes/describeCode'
import type { LocalizedText } from '../../mobile/domain/troubleCodes/troubleCode'
import { assessCode, listCauseIds } from './assessCode'
import type { CatalogSource } from './readSource'
import { createRowLookup, splitList } from './sourceCells'

/** A row of codes.tsv with every reference replaced by its texts. */
export interface ResolvedCode {
  code: string
  meaningParts: [component: LocalizedText, designator: LocalizedText, qualifiers: LocalizedText, failure: LocalizedText]
  /** The title and advice are empty unless the code is a common one. */
  title: LocalizedText
  advice: LocalizedText
  explanation: LocalizedText[]
  causes: LocalizedText[]
  assessment: Assessment
}

export const EMPTY_TEXT = localizeText(() => '')

/** The kind of a code whose component is a whole statement, such as "Gear will not engage". */
const STATEMENT_KIND = 'condition'

/** The number or letter that ends a qualifier such as "bank 1" or "phase U-V-W". */
const IDENTIFIER_PATTERN = / ([A-Z0-9/-]+)$/

export const resolveCodes = (source: CatalogSource): ResolvedCode[] => {
  const getComponent = createRowLookup('components', source.components, ({ en }) => en)
  const getQualifier = createRowLookup('qualifiers', source.qualifiers, ({ en }) => en)
  const getFailure = createRowLookup('failures', source.failures, ({ en }) => en)
  const getFamily = createRowLookup('families', source.families, ({ id }) => id)
  const getFailureKind = createRowLookup('failureKinds', source.failureKinds, ({ id }) => id)
  const getCause = createRowLookup('causes', source.causes, ({ id }) => id)
  const commonTexts = source.commonCodes.flatMap((row) => splitList(row.codes).map((code) => ({ ...row, code })))
  const getCommonText = createRowLookup('commonCodes', commonTexts, ({ code, field }) => `${code} ${field}`)
  const commonCodes = new Set(commonTexts.map(({ code }) => code))

  const resolveQualifiers = (cell: string): LocalizedText => {
    const qualifiers = splitList(cell, ', ').map((qualifier) => ({
      template: getQualifier(qualifier.replace(IDENTIFIER_PATTERN, ' #')),
      identifier: IDENTIFIER_PATTERN.exec(qualifier)?.[1],
    }))
    return localizeText((language) =>
      qualifiers.map(({ template, identifier }) => template[language].replace(' #', `\u00A0${identifier}`)).join(', '),
    )
  }

  return source.codes.map((row): ResolvedCode => {
    const component = getComponent(row.component)
    const qualifiers = resolveQualifiers(row.qualifiers)
    const failure = row.failure ? getFailure(row.failure) : { ...EMPTY_TEXT, kind: STATEMENT_KIND }
    const family = getFamily(component.family)
    const failureKind = getFailureKind(failure.kind)
    const exception = source.exceptions.find((rule) => rule.component === row.component && rule.failure === row.failure)
    const facts = { part: component.part, family, failureKind, exception }

    const derivedCode: ResolvedCode = {
      code: row.code,
      meaningParts: [component, localizeText(() => row.designator), qualifiers, failure],
      title: EMPTY_TEXT,
      advice: EMPTY_TEXT,
      explanation: [family, failureKind].filter(({ en }) => en),
      causes: listCauseIds(facts).map(getCause),
      assessment: { ...assessCode(facts), isMeaningConfirmed: row.isConfirmed === 'true' },
    }
    if (!commonCodes.has(row.code)) {
      return derivedCode
    }
    const title = getCommonText(`${row.code} title`)
    return {
      ...derivedCode,
      title: localizeText((language) => title[language].replace('#', qualifiers[language])),
      advice: getCommonText(`${row.code} advice`),
      explanation: [getCommonText(`${row.code} explanation`)],
    }
  })
}
