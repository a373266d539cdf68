import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { format } from 'date-fns/format'
import { isSameYear } from 'date-fns/isSameYear'
import { parseISO } from 'date-fns/parseISO'
import type { Locale as DateLocale } from 'date-fns/locale'
import { enGB } from 'date-fns/locale/en-GB'
import { ka } from 'date-fns/locale/ka'
import { ru } from 'date-fns/locale/ru'
import type { Language } from '@/domain/settings/settings'
import type { MileageUnit } from '@/domain/vehicle/vehicle'
import { i18n, type Translate } from './i18n'

/** A Date, an ISO 8601 instant, or a calendar date such as `2027-01-15`. */
type DateInput = Date | string

/** Texts, numbers and dates in one language. */
export interface Locale {
  language: Language
  t: Translate
  formatNumber(value: number, fractionDigitCount?: number): string
  /** Joins a number and its unit with a non-breaking space. */
  formatQuantity(value: number, unit: string, fractionDigitCount?: number): string
  formatGel(amountGel: number, fractionDigitCount?: number): string
  formatMileage(mileage: number, unit: MileageUnit): string
  /** `pattern` is a date-fns pattern; the default gives "15 January 2027". */
  formatDate(date: DateInput, pattern?: string): string
  /** "today", "yesterday", "5 January", or "5 January 2026" in another year. */
  formatRecentDay(date: DateInput, now: Date): string
  /** `formatRecentDay` followed by the time. */
  formatRecentTime(date: DateInput, now: Date): string
}

export const LANGUAGE_NAMES: Record<Language, string> = { ka: 'ქართული', en: 'English', ru: 'Русский' }

const DATE_LOCALES: Record<Language, DateLocale> = { ka, en: enGB, ru }

// Georgian writes numbers as Russian does, and not every system has Georgian number data.
const NUMBER_LOCALES: Record<Language, string> = { ka: 'ru-RU', en: 'en-US', ru: 'ru-RU' }

const toDate = (date: DateInput): Date => (typeof date === 'string' ? parseISO(date) : date)

const createLocale = (language: Language): Locale => {
  const numberFormats: Intl.NumberFormat[] = []

  const formatNumber: Locale['formatNumber'] = (value, fractionDigitCount = 0) => {
    numberFormats[fractionDigitCount] ??= new Intl.NumberFormat(NUMBER_LOCALES[language], {
      minimumFractionDigits: fractionDigitCount,
      maximumFractionDigits: fractionDigitCount,
    })
    return numberFormats[fractionDigitCount].format(value)
  }

  const t: Translate = (key, parameters) => i18n.t(key, { ...parameters, locale: language })

  const formatQuantity: Locale['formatQuantity'] = (value, unit, fractionDigitCount) =>
    `${formatNumber(value, fractionDigitCount)}\u00A0${unit}`

  const formatDate: Locale['formatDate'] = (date, pattern = 'd MMMM yyyy') =>
    format(toDate(date), pattern.replace('d MMMM', 'd\u00A0MMMM'), { locale: DATE_LOCALES[language] })

  const formatRecentDay: Locale['formatRecentDay'] = (date, now) => {
    const dayCount = differenceInCalendarDays(now, toDate(date))
    if (dayCount === 0 || dayCount === 1) {
      return t(dayCount === 0 ? 'common.today' : 'common.yesterday')
    }
    return formatDate(date, isSameYear(toDate(date), now) ? 'd MMMM' : 'd MMMM yyyy')
  }

  return {
    language,
    t,
    formatNumber,
    formatQuantity,
    formatDate,
    formatRecentDay,
    formatGel: (amountGel, fractionDigitCount) => formatQuantity(amountGel, '₾', fractionDigitCount),
    formatMileage: (mileage, unit) => formatQuantity(mileage, t(`common.${unit}`)),
    formatRecentTime: (date, now) => `${formatRecentDay(date, now)}\u00A0${formatDate(date, 'HH:mm')}`,
  }
}

export const LOCALES: Record<Language, Locale> = {
  ka: createLocale('ka'),
  en: createLocale('en'),
  ru: createLocale('ru'),
}

/** Joins the non-empty `parts` of a caption, as in "2014 · 1.8 hybrid". */
export const joinCaption = (...parts: (string | number | null | undefined | false)[]): string =>
  parts.filter(Boolean).join('\u00A0· ')
