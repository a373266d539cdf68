import { countDaysBetween, getCalendarMonth, type CalendarDate } from '../dates/calendarDate'
import type { Language } from '../settings/settings'

/** Three months each, starting with December. */
const SEASONS = ['winter', 'spring', 'summer', 'autumn'] as const
const SEASONAL_TIP_PERIOD_DAYS = 3

export type Tip = Record<Language, string>
export type TipCollection = Record<(typeof SEASONS)[number] | 'allYear', Tip[]>

/** Every third day has a tip of the current season. Each list is shown to its end before one of its tips repeats. */
export const selectTip = (tips: TipCollection, date: CalendarDate): Tip => {
  const dayIndex = countDaysBetween('1970-01-01', date)
  const earlierSeasonalDayCount = Math.ceil(dayIndex / SEASONAL_TIP_PERIOD_DAYS)
  if (dayIndex % SEASONAL_TIP_PERIOD_DAYS !== 0) {
    return tips.allYear[(dayIndex - earlierSeasonalDayCount) % tips.allYear.length]
  }
  const seasonalTips = tips[SEASONS[Math.floor(getCalendarMonth(date) / 3) % SEASONS.length]]
  return seasonalTips[earlierSeasonalDayCount % seasonalTips.length]
}
