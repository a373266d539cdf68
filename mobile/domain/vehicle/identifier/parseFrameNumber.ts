import { findFramePrefix } from '../frameNumbers'

export interface FrameNumberMatch {
  /** Canonical form, such as `NHW20-1234567`. */
  frameNo: string
  hasKnownPrefix: boolean
}

/** The longer prefix is tried first: `RM12123456` is Nissan's `RM12`, not Honda's `RM1`. */
const SERIAL_LENGTHS = [6, 7]

/** An optional emission code, the prefix and the serial number, joined by dashes. Three letters alone are a WMI. */
const SEPARATED_FRAME_NUMBER = /^(?:[A-Z3-7][A-Z]{0,2}-)?([A-Z]{1,5}\d[A-Z\d]{0,4}|[A-Z]{4,5})-(\d{5,7})$/
/** The one layout that can be split without a separator or a table row. Mercedes-Benz VINs begin alike. */
const UNSEPARATED_FRAME_NUMBER = /^(?!WD)([A-Z]{2,4}\d{2,3})(\d{7})$/
/** Japanese export certificates put this code before the prefix: `DAA-NHW20`, `UA-GD1`, `E-JZX100`. */
const EMISSION_CODE = /^([A-Z]{1,2}-|[A-Z3-7][A-M][A-G]|G[FH]|[LTUZ]A|K[DHN])/

const createMatch = (prefix: string, serial: string): FrameNumberMatch => ({
  frameNo: `${prefix}-${serial}`,
  hasKnownPrefix: findFramePrefix(prefix, serial.length) !== undefined,
})

const splitByLayout = (text: string, layout: RegExp): FrameNumberMatch | null => {
  const [, prefix, serial] = layout.exec(text) ?? []
  return prefix ? createMatch(prefix, serial) : null
}

/** Splits `text` where the prefix is in the table and the serial number has the length that its make uses. */
const splitAtKnownPrefix = (text: string): FrameNumberMatch | null => {
  const characters = text.replace(/-/g, '')
  for (const serialLength of SERIAL_LENGTHS) {
    const prefix = characters.slice(0, -serialLength)
    const serial = characters.slice(-serialLength)
    if (/^\d+$/.test(serial) && findFramePrefix(prefix, serialLength)?.serialLength === serialLength) {
      return createMatch(prefix, serial)
    }
  }
  return null
}

/** Reads alphanumeric `tokens` as a Japanese frame number. None contains I or O, so these are mistyped digits. */
export const parseFrameNumber = (tokens: string[]): FrameNumberMatch | null => {
  const text = tokens.join('-').replace(/I/g, '1').replace(/O/g, '0')
  return (
    splitByLayout(text, SEPARATED_FRAME_NUMBER) ??
    splitAtKnownPrefix(text) ??
    splitAtKnownPrefix(text.replace(EMISSION_CODE, '')) ??
    splitByLayout(text, UNSEPARATED_FRAME_NUMBER)
  )
}
