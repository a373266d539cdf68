import { hasValidCheckDigit } from './checkDigit'
import { parseFrameNumber } from './parseFrameNumber'
import { tokenizeIdentifier } from './tokenizeIdentifier'

const VIN_LENGTH = 17

export interface VinIdentifier {
  kind: 'vin'
  vin: string
  /** Only North America and China require a check digit, so `false` is a warning and not an error. */
  hasValidCheckDigit: boolean
}

export interface FrameNumberIdentifier {
  kind: 'frameNumber'
  /** Canonical form, such as `NHW20-1234567`. */
  frameNo: string
}

export interface InvalidIdentifier {
  kind: 'invalid'
  /** `format` means a character other than a Latin letter, a digit or a separator. */
  reason: 'empty' | 'forbiddenLetters' | 'length' | 'format'
  /** Separators are not counted. */
  characterCount: number
  /** With `forbiddenLetters`: the VIN with 1 for I, and 0 for O and Q. */
  suggestedVin?: string
}

export type Identifier = VinIdentifier | FrameNumberIdentifier
export type ParsedIdentifier = Identifier | InvalidIdentifier

/** The Code 39 label of a vehicle imported into North America has an `I` before the VIN. */
const BARCODE_IMPORT_MARKER = /^I(?=[A-HJ-NPR-Z\d]{17}$)/

const parseVin = (vin: string): ParsedIdentifier => {
  const suggestedVin = vin.replace(/I/g, '1').replace(/[OQ]/g, '0')
  return suggestedVin === vin
    ? { kind: 'vin', vin, hasValidCheckDigit: hasValidCheckDigit(vin) }
    : { kind: 'invalid', reason: 'forbiddenLetters', characterCount: VIN_LENGTH, suggestedVin }
}

/** Reads typed, pasted or scanned `text` as a VIN or a Japanese frame number. */
export const parseIdentifier = (text: string): ParsedIdentifier => {
  const tokens = tokenizeIdentifier(text)
  const characters = tokens.join('').replace(BARCODE_IMPORT_MARKER, '')
  const characterCount = characters.length
  if (characterCount === 0) {
    return { kind: 'invalid', reason: 'empty', characterCount }
  }
  if (/[^A-Z\d]/.test(characters)) {
    return { kind: 'invalid', reason: 'format', characterCount }
  }

  // `DBA-NZE141G-1234567` and `JTD-KB20U77-7654321` have the same shape; only the prefix table tells them apart.
  const frameNumber = parseFrameNumber(tokens)
  if (characterCount === VIN_LENGTH && !frameNumber?.hasKnownPrefix) {
    return parseVin(characters)
  }
  return frameNumber
    ? { kind: 'frameNumber', frameNo: frameNumber.frameNo }
    : { kind: 'invalid', reason: 'length', characterCount }
}
