import { getCalendarMonth, getCalendarYear, type CalendarDate } from '../dates/calendarDate'
import { estimateCustoms, getCustomsAge, type CustomsEstimate } from './estimateCustoms'

/** Registration requires Euro 5, which in practice means a car from this year on. */
export const FIRST_REGISTRABLE_YEAR = 2013

const CHART_YEAR_COUNT = 12

export interface JanuaryStep {
  date: CalendarDate
  age: number
  changeTetri: number
  /** True when the car moves to a higher excise rate, as it does on turning 7. */
  isRateIncrease: boolean
}

/**
 * Returns the change on the 1 January after the import date. A rate increase is reported all year, and any other
 * change only in the December before it, by `today` or by the import date.
 */
export const getJanuaryStep = (estimate: CustomsEstimate, today: CalendarDate): JanuaryStep | null => {
  const importYear = getCalendarYear(estimate.importDate)
  // Not `estimate` itself: another rate table can take effect between the import date and the end of its year.
  const before = estimateCustoms({ ...estimate, importDate: `${importYear}-12-31` })
  const after = estimateCustoms({ ...estimate, importDate: `${importYear + 1}-01-01` })
  const changeTetri = after.totalTetri - before.totalTetri
  const isRateIncrease = after.exciseTetri > before.exciseTetri
  const isDecember = [today, estimate.importDate].some(
    (date) => getCalendarYear(date) === importYear && getCalendarMonth(date) === 12,
  )

  if (changeTetri === 0 || !(isRateIncrease || isDecember)) {
    return null
  }
  return { date: after.importDate, age: getCustomsAge(after), changeTetri, isRateIncrease }
}

/** The law counts the production year, which can be one before the model year in `estimate`. */
export const doesProductionYearMatter = (estimate: CustomsEstimate): boolean =>
  estimateCustoms({ ...estimate, year: estimate.year - 1 }).exciseTetri !== estimate.exciseTetri

/** Estimates the same car for each of 12 years up to the import year, oldest first. An older car replaces the first. */
export const listEstimatesByYear = (estimate: CustomsEstimate): CustomsEstimate[] => {
  const lastYear = Math.max(getCalendarYear(estimate.importDate), estimate.year)
  const years = Array.from({ length: CHART_YEAR_COUNT }, (_, index) => lastYear - CHART_YEAR_COUNT + 1 + index)
  years[0] = Math.min(years[0], estimate.year)
  return years.map((year) => estimateCustoms({ ...estimate, year }))
}
