import type { DecodedVehicle } from '../decodedVehicle'
import type { BodyType, Fuel } from '../vehicle'

/** Alternatives separated by spaces. In each, `.` matches any character and `[A-D]` one of a set. */
type Codes = string

/** Inclusive limits on the decoded model year, for a code that its manufacturer has reused. */
interface YearRange {
  from?: number
  to?: number
}

type FieldRow = [codes: Codes, fields: DecodedVehicle, years?: YearRange]
/** `bodyType` is null when the code covers several bodies, or one that `BodyType` lacks, such as an estate. */
type ModelRow = [codes: Codes, model: string, bodyType: BodyType | null, years?: YearRange]
/** `engineCc` is null when the code covers several displacements. */
type EngineRow = [codes: Codes, engineCc: number | null, fuel: Fuel, years?: YearRange]

interface CodeRule {
  pattern: RegExp
  fields: DecodedVehicle
  years?: YearRange
}

/** Rules in priority order: the first that matches a VIN applies. */
export type CodeTable = CodeRule[]

/** `position` is the 1-based VIN position at which each code of `rows` starts. */
export const createFieldTable = (position: number, rows: FieldRow[]): CodeTable =>
  rows.map(([codes, fields, years]) => ({
    pattern: new RegExp(`^.{${position - 1}}(?:${codes.replaceAll(' ', '|')})`),
    fields,
    years,
  }))

export const createModelTable = (position: number, rows: ModelRow[]): CodeTable =>
  createFieldTable(
    position,
    rows.map(([codes, model, bodyType, years]) => [codes, bodyType === null ? { model } : { model, bodyType }, years]),
  )

export const createEngineTable = (position: number, rows: EngineRow[]): CodeTable =>
  createFieldTable(
    position,
    rows.map(([codes, engineCc, fuel, years]) => [codes, engineCc === null ? { fuel } : { engineCc, fuel }, years]),
  )

const includesYear = ({ from = 0, to = Infinity }: YearRange, year: number | undefined): boolean =>
  year !== undefined && year >= from && year <= to

/** A rule with a year range never matches when `year` is undefined. */
export const findFields = (table: CodeTable, vin: string, year: number | undefined): DecodedVehicle | undefined =>
  table.find(({ pattern, years }) => pattern.test(vin) && (!years || includesYear(years, year)))?.fields
