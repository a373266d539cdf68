import { loadTroubleCodeCatalog } from '@/adapters/troubleCodes/loadTroubleCodeCatalog'
import { LANGUAGES } from '@/domain/settings/settings'
import { createSymptomSearch } from '@/domain/symptoms/searchSymptoms'
import { SYMPTOM_GROUPS } from '@/domain/symptoms/symptom'
import { listForeignTexts } from '../troubleCodes/scripts'

const { codes, symptoms } = loadTroubleCodeCatalog()

describe('symptoms', () => {
  it.each(SYMPTOM_GROUPS)('number at least five in the group %s', (group) => {
    expect(symptoms.filter((symptom) => symptom.group === group).length).toBeGreaterThanOrEqual(5)
  })

  it('each have a cause', () => {
    expect(symptoms.filter(({ causes }) => causes.length === 0)).toEqual([])
  })

  it.each(LANGUAGES)('have every text in the script of %s', (language) => {
    const texts = symptoms.flatMap(({ title, occurrence, advice, causes }) => [title, occurrence, advice, ...causes])

    expect(listForeignTexts(texts, language)).toEqual([])
  })

  it('relate only to codes of the catalogue', () => {
    expect(symptoms.flatMap(({ relatedCodes }) => relatedCodes).filter((code) => !codes.includes(code))).toEqual([])
  })
})

describe('createSymptomSearch', () => {
  const searchSymptoms = createSymptomSearch(symptoms)

  it.each([
    ['white smoke', 'whiteSmoke'],
    ['won’t start', 'clicksOnly'],
    ['стучит двигатель', 'engineKnock'],
    ['течёт масло', 'oilLeak'],
    ['შავი ბოლი', 'blackSmoke'],
    ['kakuni', 'engineKnock'],
    ['P0A80', 'hybridLight'],
  ])('finds by "%s" the symptom %s first', (query, expected) => {
    expect(searchSymptoms(query)[0].id).toBe(expected)
  })

  it.each(['???', 'white xyzzy'])('finds nothing for "%s"', (query) => {
    expect(searchSymptoms(query)).toEqual([])
  })
})
