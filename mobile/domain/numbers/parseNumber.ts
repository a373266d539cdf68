const GROUP_SEPARATORS = /[\s,.'’]/g
const WHOLE_NUMBER = /^(\d{1,12}|[1-9]\d{0,2}([\s,.'’]\d{3}){1,3})$/
const DECIMAL_NUMBER = /^\d{1,12}([.,]\d{1,6})?$/

/** Reads a non-negative integer with optional thousands separators: `162000`, `162 000`, `162,000`, `162.000`. */
export const parseWholeNumber = (text: string): number | null => {
  const trimmedText = text.trim()
  return WHOLE_NUMBER.test(trimmedText) ? Number(trimmedText.replace(GROUP_SEPARATORS, '')) : null
}

/** Reads a non-negative number with a decimal point or comma and no thousands separators: `2.7`, `2,7`. */
export const parseDecimalNumber = (text: string): number | null => {
  const trimmedText = text.trim()
  return DECIMAL_NUMBER.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : null
}
