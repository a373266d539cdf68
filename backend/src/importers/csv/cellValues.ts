/** Parsers for cells as spreadsheets write them. Each returns undefined for text that it cannot read with certainty. */
import { isExists } from 'date-fns/isExists'

const GEORGIA_UTC_OFFSET = '+04:00'

const GROUPED_NUMBER_PATTERN = /^([1-9]\d{0,2}([ ,.'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/
const PLAIN_NUMBER_PATTERN = /^\d+(?:[.,]\d+)?$/

const YEAR_FIRST_PATTERN = /^(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)(?:,?[T ](?<time>.+))?$/
const DAY_FIRST_PATTERN = /^(?<day>\d\d?)\.(?<month>\d\d?)\.(?<year>\d{4})(?:,? (?<time>.+))?$/
const DAY_AND_MONTH_NAME_PATTERN = /^(?<day>\d\d?)[ -](?<month>[a-z]{3,9})[ -](?<year>\d{4})(?:,? (?<time>.+))?$/i
const MONTH_NAME_AND_DAY_PATTERN = /^(?<month>[a-z]{3,9}) (?<day>\d\d?),? (?<year>\d{4})(?:,? (?<time>.+))?$/i
const DATE_PATTERNS = [YEAR_FIRST_PATTERN, DAY_FIRST_PATTERN, DAY_AND_MONTH_NAME_PATTERN, MONTH_NAME_AND_DAY_PATTERN]
const TIME_PATTERN = /^(?<hour>\d\d?)(?<rest>:\d\d(?::\d\d(?:\.\d+)?)?) ?(?<offset>Z|[+-]\d\d(?::?\d\d)?)?$/

const MONTH_NAMES = 'january february march april may june july august september october november december'.split(' ')

// Excel writes booleans in the language of its interface.
const TRUE_WORDS = ['true', 'yes', 'y', 't', '1', 'истина', 'да', 'კი', 'დიახ']
const FALSE_WORDS = ['false', 'no', 'n', 'f', '0', 'ложь', 'нет', 'არა']

/**
 * Reads a non-negative number with either decimal mark and any digit grouping. "9.300" and "9,300" are both 9300,
 * so this does not suit a quantity that has three decimal places.
 */
export const parseNumber = (text: string): number | undefined => {
  const [, groupedDigits, , fraction = '0'] = GROUPED_NUMBER_PATTERN.exec(text) ?? []
  if (groupedDigits) {
    return Number(`${groupedDigits.replace(/\D/g, '')}.${fraction}`)
  }
  return PLAIN_NUMBER_PATTERN.test(text) ? Number(text.replace(',', '.')) : undefined
}

export const parseInteger = (text: string): number | undefined => {
  const value = parseNumber(text)
  return Number.isInteger(value) ? value : undefined
}

export const parseBoolean = (text: string): boolean | undefined => {
  const word = text.toLowerCase()
  if (TRUE_WORDS.includes(word)) {
    return true
  }
  return FALSE_WORDS.includes(word) ? false : undefined
}

/** Reads digits or an English name, which may be abbreviated, as 1 for January. An unknown name gives 0. */
const parseMonth = (text: string): number =>
  Number(text) || MONTH_NAMES.findIndex((name) => name.startsWith(text.toLowerCase())) + 1

/**
 * Reads "2026-01-31", "31.01.2026" or "31 Jan 2026" with an optional 24-hour time, which is Georgian without an offset.
 * "01/02/2026" is refused, because the order of its day and month is unknown. So is a date before 1970.
 */
export const parseTimestamp = (text: string): Date | undefined => {
  const datePattern = DATE_PATTERNS.find((pattern) => pattern.test(text))
  const { year, month, day, time = '00:00' } = datePattern?.exec(text)?.groups ?? {}
  const { hour, rest, offset = GEORGIA_UTC_OFFSET } = TIME_PATTERN.exec(time)?.groups ?? {}
  if (!month || !day || !hour || !isExists(Number(year), parseMonth(month) - 1, Number(day))) {
    return undefined
  }
  const isoDate = `${year}-${String(parseMonth(month)).padStart(2, '0')}-${day.padStart(2, '0')}`
  const isoOffset = offset.replace(/^[+-]\d\d$/, '$&:00')
  const timestamp = new Date(`${isoDate}T${hour.padStart(2, '0')}${rest}${isoOffset}`)
  return timestamp.getTime() >= 0 ? timestamp : undefined
}

/** Accepts http and https only, because the app opens the address. */
export const parseWebUrl = (text: string): string | undefined =>
  /^https?:\/\/\S+$/.test(text) && URL.canParse(text) ? text : undefined
