import { matchesQuery } from '@/domain/text/matchesQuery'

describe('matchesQuery', () => {
  it.each([
    ['Toyota Camry', 'тойота камри'],
    ['Mercedes-Benz', 'мерседес'],
    ['BMW X5', 'бмв x5'],
    ['Citroen', 'Citroën'],
    ['Škoda', 'skoda'],
    ['Lexus', 'ლექსუს'],
    ['Honda Fit', 'ჰონდა ფიტ'],
  ])('finds %s by %s', (text, query) => {
    expect(matchesQuery(text, query)).toBe(true)
  })

  it('does not match a Latin word by its sound', () => {
    expect(matchesQuery('Ford', 'pord')).toBe(false)
  })
})
