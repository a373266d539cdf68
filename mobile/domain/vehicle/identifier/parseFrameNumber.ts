import { findFramePrefix } from '../frameNumbers'

export interface FrameNumberMatch {
  /** Canonical form, such as `NHW20-1234567`. */
  frameNo: string
  hasKnownPrefix: boolean
}

/** The longer prefix is tried first: `RM12123456` is Nissan's `RM12`, not Honda's `RM1`. */
const SERIAL_LENGTHS = [6, 7]

/** An optional emission code, the prefix and the serial number, joined by dashes. */
const SEPARATED_FRAME_NUMBER = /^(?:[A-Z3-7][A-Z]{0,2}-)?([A-Z][A-Z\d]{1,6})-(\d{5,7})$/
/** Toyota's layout, the only one that can be split without a separator or a table row. */
const UNSEPARATED_FRAME_NUMBER = /^([A-Z]{2,4}\d{2,3})(\d{7})$/
/** Japanese export certificates put this code before the prefix: `DAA-NHW20`, `UA-GD1`, `E-JZX100`. */
const EMISSION_CODE = /^([A-Z]{1,2}-|[A-Z3-7][A-M][A-G]|G[FH]|[LTUZ]A|K[DHN])/

/** Prefixes and serial numbers contain neither I nor O, so these letters are mistyped digits. */
const compactFrameNumber = (text: string): string => text.replace(/-/g, '').replace(/I/g, '1').replace(/O/g, '0')

/** Splits `text` where the prefix is in the table and the serial number has the length that its make uses. */
const splitAtKnownPrefix = (text: string): string | null => {
  const characters = compactFrameNumber(text)
  for (const serialLength of SERIAL_LENGTHS) {
    const prefix = characters.slice(0, -serialLength)
    const serial = characters.slice(-serialLength)
    if (/^\d+$/.test(serial) && findFramePrefix(prefix, serialLength)?.serialLength === serialLength) {
      return `${prefix}-${serial}`
    }
  }
  return null
}

/** Reads alphanumeric `tokens` as a Japanese frame number. */
export const parseFrameNumber = (tokens: string[]): FrameNumberMatch | null => {
  const text = tokens.join('-')
  const [, prefix, serial] = SEPARATED_FRAME_NUMBER.exec(text) ?? UNSEPARATED_FRAME_NUMBER.exec(text) ?? []
  if (prefix && findFramePrefix(prefix, serial.length)) {
    return { frameNo: `${prefix}-${serial}`, hasKnownPrefix: true }
  }

  const frameNo = splitAtKnownPrefix(text) ?? splitAtKnownPrefix(text.replace(EMISSION_CODE, ''))
  if (frameNo) {
    return { frameNo, hasKnownPrefix: true }
  }
  return prefix ? { frameNo: `${prefix}-${serial}`, hasKnownPrefix: false } : null
}
