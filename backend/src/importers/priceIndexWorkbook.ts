/** Reads Geostat's workbook "Consumer Price Detail Indices (Previous month=100)", which has one sheet a year. */
import type { IndexPoint } from '@/schemas/priceIndexSchemas'
import { OperatorError } from '@/utils/errors'

export interface Worksheet {
  sheet: string
  data: unknown[][]
}

export const FIRST_YEAR = 2011
export const MONTH_HEADERS = ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX', 'X', 'XI', 'XII']
const ITEM_PATTERN = /^used motor cars?$/i
const TITLE_PATTERN = /previous month ?= ?100/i
const MIN_MONTHLY_INDEX = 50
const MAX_MONTHLY_INDEX = 200

const getCellText = (cell: unknown): string =>
  String(cell ?? '')
    .replace(/\s+/g, ' ')
    .trim()

/** Returns each month's index against the previous month, or null for a month that is not published. */
const readMonthlyIndexes = ({ sheet, data }: Worksheet): (number | null)[] => {
  const rows = data.map((row) => row.map(getCellText))
  // Geostat publishes other bases, such as the same month of the previous year, in the same layout.
  if (!rows.flat().some((text) => TITLE_PATTERN.test(text))) {
    throw new OperatorError(`Sheet "${sheet}" lacks the title "Previous month=100".`)
  }
  const headerRow = rows.find((row) => row.some((text) => /^I$/i.test(text)))?.map((text) => text.toUpperCase())
  const itemRow = rows.find((row) => row.some((text) => ITEM_PATTERN.test(text)))
  if (!headerRow || !itemRow) {
    throw new OperatorError(`Sheet "${sheet}" lacks the month columns I to XII or the row "Used motor car".`)
  }

  return MONTH_HEADERS.map((header) => {
    const text = itemRow[headerRow.indexOf(header)]
    if (!text) {
      return null
    }
    const monthlyIndex = Number(text.replace(',', '.'))
    if (!(monthlyIndex >= MIN_MONTHLY_INDEX && monthlyIndex <= MAX_MONTHLY_INDEX)) {
      throw new OperatorError(
        `Sheet "${sheet}", month ${header}: "${text}" is not a number from ${MIN_MONTHLY_INDEX} to ${MAX_MONTHLY_INDEX}.`,
      )
    }
    return monthlyIndex
  })
}

const formatMonth = (monthOffset: number): string =>
  `${FIRST_YEAR + Math.floor(monthOffset / 12)}-${String((monthOffset % 12) + 1).padStart(2, '0')}`

/** Chains the monthly changes from December 2010 = 100. A gap would falsify every later value, so it is an error. */
export const chainPriceIndex = (worksheets: Worksheet[]): IndexPoint[] => {
  const sheetsByYear = new Map(
    worksheets.map((worksheet) => [Number(/^\s*(20\d\d)\b/.exec(worksheet.sheet)?.[1] ?? 0), worksheet]),
  )
  const monthlyIndexes: (number | null)[] = []
  for (let year = FIRST_YEAR; year <= Math.max(FIRST_YEAR, ...sheetsByYear.keys()); year += 1) {
    const worksheet = sheetsByYear.get(year)
    if (!worksheet) {
      throw new OperatorError(`The workbook has no sheet "${year}".`)
    }
    monthlyIndexes.push(...readMonthlyIndexes(worksheet))
  }

  const publishedCount = Math.max(1, monthlyIndexes.findLastIndex((monthlyIndex) => monthlyIndex !== null) + 1)
  let value = 100
  return monthlyIndexes.slice(0, publishedCount).map((monthlyIndex, monthOffset) => {
    const month = formatMonth(monthOffset)
    if (monthlyIndex === null) {
      throw new OperatorError(`The workbook has no value for ${month}.`)
    }
    value *= monthlyIndex / 100
    return { month, value: Math.round(value * 100) / 100 }
  })
}
