const HEX_BYTES = /^(?:[0-9A-F]{2})+$/

/** Returns null unless `text` is one or more pairs of upper-case hex digits. */
export const parseHexBytes = (text: string): number[] | null => {
  if (!HEX_BYTES.test(text)) {
    return null
  }
  const bytes: number[] = []
  for (let index = 0; index < text.length; index += 2) {
    bytes.push(parseInt(text.slice(index, index + 2), 16))
  }
  return bytes
}

export const formatHex = (value: number, digitCount = 2): string =>
  value.toString(16).toUpperCase().padStart(digitCount, '0')
