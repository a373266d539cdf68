import { NEARBY_CATEGORIES } from '@/domain/mapSearch/categories'
import { parseQuery } from '@/domain/mapSearch/parseQuery'
import { LANGUAGES } from '@/domain/settings/settings'
import { mapCategories } from '@/lang/messages/mapCategories'

describe('parseQuery', () => {
  it.each(LANGUAGES)('reads the %s label of each nearby category as its keyword', (language) => {
    const concepts = NEARBY_CATEGORIES.map((category) => parseQuery(mapCategories[language][category]).concept)

    expect(concepts).toEqual(NEARBY_CATEGORIES)
  })

  it('requires every word when all are optional', () => {
    expect(parseQuery('9th street').words.map(({ optionalFor }) => optionalFor)).toEqual(['none', 'none'])
  })
})
