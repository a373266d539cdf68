import { SYMPTOM_GROUPS, type Symptom } from '../../mobile/domain/symptoms/symptom'
import { MECHANICS, URGENCIES } from '../../mobile/domain/troubleCodes/troubleCode'
import type { CatalogSource } from './readSource'
import { createRowLookup, parseOption, pickText, splitList } from './sourceCells'

export const buildSymptoms = (source: CatalogSource): Symptom[] => {
  const getCause = createRowLookup('causes', source.causes, ({ id }) => id)
  const getText = createRowLookup('symptomTexts', source.symptomTexts, ({ id, field }) => `${id} ${field}`)

  return source.symptoms.map((row) => ({
    id: row.id,
    group: parseOption(row.group, SYMPTOM_GROUPS),
    title: pickText(getText(`${row.id} title`)),
    keywords: splitList(row.keywords),
    occurrence: pickText(getText(`${row.id} occurrence`)),
    advice: pickText(getText(`${row.id} advice`)),
    causes: splitList(row.causes).map((id) => pickText(getCause(id))),
    urgency: parseOption(row.urgency, URGENCIES),
    mechanic: parseOption(row.mechanic, MECHANICS),
    relatedCodes: splitList(row.codes),
  }))
}
