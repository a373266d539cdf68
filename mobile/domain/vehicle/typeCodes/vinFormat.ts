import type { CodeTable } from './codeTable'

export type YearDecoder = (vin: string, currentYear: number) => number | undefined

/** One manufacturer's layout of the 17 characters. */
export interface VinFormat {
  make: string
  /** Selects the VINs in this layout. */
  pattern: RegExp
  /** Absent when the layout has no year. */
  decodeYear?: YearDecoder
  /** Each table contributes its first matching rule. A later table overrides the fields of an earlier one. */
  tables: CodeTable[]
}
