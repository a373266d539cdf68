import type { CalendarDate } from '../dates/calendarDate'

export const FEE_NAMES = [
  'clearance',
  'declaration',
  'expertInspection',
  'transitPlate',
  'registrationCertificate',
  'plate',
  'inspectionAct',
] as const

/** One state of the law. Amounts are in tetri, of which a lari has 100. */
export interface RateTable {
  version: string
  effectiveFrom: CalendarDate
  /** Indexed by age in years. The last rate also applies to every older car. */
  exciseTetriPerCc: number[]
  rightHandDrivePercent: number
  /** A left-hand-drive hybrid up to `maxAge` pays this percentage of the excise. */
  hybrid: { maxAge: number; percent: number }
  /** A right-hand-drive electric car pays a flat excise, or that of an engine of `notionalCc`. */
  electricRightHandDrive: { flatTetri: number } | { notionalCc: number }
  dutyTetriPerCc: number
  dutyPercentPerYear: number
  feesTetri: Record<(typeof FEE_NAMES)[number], number>
}

const TABLE_2017: RateTable = {
  version: '2017.1',
  effectiveFrom: '2017-01-01',
  exciseTetriPerCc: [150, 150, 150, 140, 120, 100, 80, 80, 80, 90, 110, 130, 150, 180, 210, 240],
  rightHandDrivePercent: 300,
  hybrid: { maxAge: 6, percent: 40 },
  electricRightHandDrive: { notionalCc: 2000 },
  dutyTetriPerCc: 5,
  dutyPercentPerYear: 5,
  feesTetri: {
    clearance: 15_000,
    declaration: 5000,
    expertInspection: 3000,
    transitPlate: 5000,
    registrationCertificate: 10_000,
    plate: 8000,
    inspectionAct: 2000,
  },
}

const TABLE_2026: RateTable = {
  ...TABLE_2017,
  version: '2026.1',
  effectiveFrom: '2026-04-02',
  exciseTetriPerCc: [150, 150, 150, 150, 150, 150, 150, 450],
  electricRightHandDrive: { flatTetri: 300_000 },
}

/** Newest first. A new law is a new table here. */
const RATE_TABLES = [TABLE_2026, TABLE_2017]

export const FIRST_IMPORT_DATE = RATE_TABLES[RATE_TABLES.length - 1].effectiveFrom

export const getRateTable = (importDate: CalendarDate): RateTable => {
  const table = RATE_TABLES.find(({ effectiveFrom }) => effectiveFrom <= importDate)
  if (!table) {
    throw new RangeError(`No rate table for importDate ${importDate}; expected ${FIRST_IMPORT_DATE} or later`)
  }
  return table
}
