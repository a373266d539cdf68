import { addCalendarDays } from '@/domain/dates/calendarDate'
import { selectTip } from '@/domain/tips/selectTip'
import { TIPS } from '@/lang/tips'

const ALL_TIPS = Object.values(TIPS).flat()

const listTips = (firstDate, dayCount) =>
  Array.from({ length: dayCount }, (_, dayIndex) => selectTip(TIPS, addCalendarDays(firstDate, dayIndex)))

describe('the tips', () => {
  it.each([
    ['en', /[a-z]/],
    ['ka', /[ა-ჰ]/],
    ['ru', /[а-я]/],
  ])('include at least 60 different texts in %s', (language, script) => {
    const texts = new Set(ALL_TIPS.map((tip) => tip[language]).filter((text) => script.test(text)))

    expect(texts.size).toBeGreaterThanOrEqual(60)
  })
})

describe('selectTip', () => {
  it('shows every tip within a year', () => {
    expect(new Set(listTips('2027-01-01', 365))).toEqual(new Set(ALL_TIPS))
  })

  it('repeats no tip within five weeks', () => {
    const tips = listTips('2027-01-01', 400)

    expect(tips.filter((tip, index) => tips.slice(index + 1, index + 35).includes(tip))).toEqual([])
  })

  it.each([
    ['winter', '2026-12-01'],
    ['spring', '2027-03-01'],
    ['summer', '2027-06-01'],
    ['autumn', '2027-09-01'],
  ])('shows no other season’s tips in %s', (season, firstDate) => {
    expect(new Set(listTips(firstDate, 90))).toEqual(new Set([...TIPS[season], ...TIPS.allYear]))
  })
})
