import { filterByQuery } from '@/domain/text/filterByQuery'

describe('filterByQuery', () => {
  it.each([
    ['Toyota Camry', 'тойота камри'],
    ['Mercedes-Benz', 'мерседес'],
    ['BMW X5', 'бмв x5'],
    ['Citroen', 'Citroën'],
    ['Škoda', 'skoda'],
    ['Lexus', 'ლექსუს'],
    ['Honda Fit', 'ჰონდა ფიტ'],
  ])('finds %s by %s', (text, query) => {
    expect(filterByQuery([text, 'Opel'], query, String)).toEqual([text])
  })

  it('does not match a Latin word by its sound', () => {
    expect(filterByQuery(['Ford'], 'pord', String)).toEqual([])
  })
})
