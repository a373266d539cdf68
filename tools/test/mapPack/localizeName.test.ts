import { localizeName } from '../../mapPack/localizeName'

describe('localizeName', () => {
  it('prefers tagged translations', () => {
    const tags = { name: 'Аҟәа', 'name:ka': 'სოხუმი', 'name:en': 'Sokhumi', 'name:ru': 'Сухуми' }

    expect(localizeName(tags)).toEqual({ ka: 'სოხუმი', en: 'Sokhumi', ru: 'Сухуми' })
  })

  it('transliterates a name without translations', () => {
    expect(localizeName({ name: 'ზემო ხვედურეთი' })).toMatchObject({ en: 'Zemo Khvedureti', ru: 'Земо Хведурети' })
  })

  it.each([
    ['ილია ჭავჭავაძის გამზირი', 'Ilia Chavchavadze Avenue'],
    ['დავით აღმაშენებლის ქუჩა', 'Davit Aghmashenebeli Street'],
    ['კოსტავას II შესახვევი', 'Kostava Lane II'],
    ['მე-17 ქუჩა', 'Street 17'],
  ])('translates the street type of %s', (name, expectedName) => {
    expect(localizeName({ name }).en).toBe(expectedName)
  })

  it('returns null without a name', () => {
    expect(localizeName({ amenity: 'parking' })).toBeNull()
  })
})
