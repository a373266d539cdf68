import { getRowOffsets } from './getRowOffsets'

/** Strings as two sections. UTF-16 is smaller than UTF-8 for Georgian and needs no decoder. */
export interface StringTable {
  /** String `index` occupies `codeUnits` from `offsets[index]` up to `offsets[index + 1]`. */
  offsets: Uint32Array
  codeUnits: Uint16Array
}

export const encodeStringTable = (strings: readonly string[]): StringTable => {
  const joinedText = strings.join('')
  const codeUnits = new Uint16Array(joinedText.length).map((_, index) => joinedText.charCodeAt(index))
  return { offsets: getRowOffsets(strings), codeUnits }
}

/** For short texts: each code unit becomes one call argument. */
export const decodeCodeUnits = (codeUnits: Uint8Array | Uint16Array): string =>
  Reflect.apply(String.fromCharCode, null, codeUnits)
