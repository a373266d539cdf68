import { LOCALES } from '@/lang/locale'
import * as sections from '@/lang/messages'

const { en, ka, ru } = LOCALES
const NOW = new Date('2027-01-08T09:12:00')

const listPlaceholders = (message) => [...new Set(JSON.stringify(message).match(/%\{\w+\}/g))].sort().join()

describe('messages', () => {
  it.each(['ka', 'ru'])('in %s have the placeholders of the English ones', (language) => {
    const mismatchedKeys = Object.entries(sections).flatMap(([name, section]) =>
      Object.keys(section.en)
        .filter((key) => listPlaceholders(section.en[key]) !== listPlaceholders(section[language][key]))
        .map((key) => `${name}.${key}`),
    )

    expect(mismatchedKeys).toEqual([])
  })

  it.each([
    [1, '1 машина'],
    [3, '3 машины'],
    [11, '11 машин'],
    [21, '21 машина'],
    [112, '112 машин'],
  ])('use the Russian plural for %d', (count, expected) => {
    expect(ru.t('garage.vehicleCount', { count })).toBe(expected)
  })

  it.each([
    ['ka', /[а-я]|ინსპექტირ|ძიება/i],
    ['ru', /[ა-ჰ]|автомобил/i],
  ])('in %s use one term for each thing and no other language', (language, forbiddenPattern) => {
    const texts = Object.values(sections).flatMap((section) => Object.values(section[language]))

    expect(texts.filter((text) => forbiddenPattern.test(JSON.stringify(text)))).toEqual([])
  })

  it('insert text with replacement patterns literally', () => {
    expect(en.t('garage.deleteTitle', { name: '$& $1' })).toBe('Delete $& $1?')
  })
})

describe('formatGel', () => {
  it.each([
    ['en', '17,500\u00A0₾'],
    ['ka', '17\u00A0500\u00A0₾'],
    ['ru', '17\u00A0500\u00A0₾'],
  ])('follows %s', (language, expected) => {
    expect(LOCALES[language].formatGel(17_500)).toBe(expected)
  })
})

describe('dates', () => {
  it('formats a calendar date in Georgian', () => {
    expect(ka.formatDate('2027-01-15')).toBe('15\u00A0იანვარი 2027')
  })

  it.each([
    ['2027-01-08T00:05:00', 'today\u00A000:05'],
    ['2027-01-07T18:40:00', 'yesterday\u00A018:40'],
    ['2027-01-02T18:40:00', '2\u00A0January\u00A018:40'],
    ['2026-12-20T18:40:00', '20\u00A0December 2026\u00A018:40'],
  ])('formats %s as "%s"', (date, expected) => {
    expect(en.formatRecentTime(date, NOW)).toBe(expected)
  })
})
