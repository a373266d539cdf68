const UNGROUPED_NUMBER = /^\d{1,12}$/
/** Every group has the same separator, because `1,234.500` is a decimal fraction. */
const GROUPED_NUMBER = /^[1-9]\d{0,2}([ ,.'’])\d{3}(\1\d{3}){0,2}$/
const DECIMAL_NUMBER = /^\d{1,12}([.,]\d{1,6})?$/

/** Reads a non-negative integer with optional thousands separators: `162000`, `162 000`, `162,000`, `162.000`. */
export const parseWholeNumber = (text: string): number | null => {
  const numberText = text.trim().replace(/\s/g, ' ')
  const isWholeNumber = UNGROUPED_NUMBER.test(numberText) || GROUPED_NUMBER.test(numberText)
  return isWholeNumber ? Number(numberText.replace(/\D/g, '')) : null
}

/** Reads a non-negative number with a decimal point or comma and no thousands separators: `2.7`, `2,7`. */
export const parseDecimalNumber = (text: string): number | null => {
  const trimmedText = text.trim()
  return DECIMAL_NUMBER.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : null
}
