import type { CodeSystem } from './troubleCode'

export const CODE_LENGTH = 5

const SYSTEMS: Record<string, CodeSystem> = { P: 'powertrain', C: 'chassis', B: 'body', U: 'network' }

/** In descending order of how often drivers meet them. */
export const SYSTEM_LETTERS = Object.keys(SYSTEMS)

/** The ranges that SAE J2012 leaves to the manufacturer. */
const MANUFACTURER_CODE_PATTERN = /^(P1|P3[0-3]|[BCU][12])/

export const getCodeSystem = (code: string): CodeSystem => SYSTEMS[code[0]]

export const isManufacturerCode = (code: string): boolean => MANUFACTURER_CODE_PATTERN.test(code)
