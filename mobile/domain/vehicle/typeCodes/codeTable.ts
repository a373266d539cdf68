import { toModelFields, type DecodedVehicle, type ModelNames } from '../decodedVehicle'
import type { BodyType, Fuel } from '../vehicle'
import { YEAR_CYCLE_LENGTH } from '../yearCodes'

/** Alternatives separated by spaces. In each, `.` matches any character and `[A-D]` one character of a set. */
type Codes = string

/** The inclusive years in which the codes had this meaning. `lastYear` defaults to the end of one year-code cycle. */
type Years = [firstYear?: number, lastYear?: number]

type FieldRow = [codes: Codes, fields: DecodedVehicle, ...years: Years]
/** `bodyType` is null when the codes do not determine it. */
type ModelRow = [codes: Codes, modelNames: ModelNames, bodyType: BodyType | null, ...years: Years]
type EngineRow = [codes: Codes, engineCc: number, fuel: Fuel, ...years: Years]

export interface CodeRule {
  pattern: RegExp
  fields: DecodedVehicle
  firstYear: number
  lastYear: number
}

/** Rules in priority order: the first that matches a VIN applies. */
export type CodeTable = CodeRule[]

/** `position` is the 1-based VIN position at which each code of `rows` starts. */
export const createFieldTable = (position: number, rows: FieldRow[]): CodeTable =>
  rows.map(([codes, fields, firstYear, lastYear]) => ({
    pattern: new RegExp(`^.{${position - 1}}(?:${codes.split(' ').join('|')})`),
    fields,
    firstYear: firstYear ?? 0,
    lastYear: lastYear ?? (firstYear === undefined ? Infinity : firstYear + YEAR_CYCLE_LENGTH - 1),
  }))

export const createModelTable = (position: number, rows: ModelRow[]): CodeTable =>
  createFieldTable(
    position,
    rows.map(([codes, modelNames, bodyType, ...years]) => [
      codes,
      { ...toModelFields(modelNames), ...(bodyType !== null && { bodyType }) },
      ...years,
    ]),
  )

export const createEngineTable = (position: number, rows: EngineRow[]): CodeTable =>
  createFieldTable(
    position,
    rows.map(([codes, engineCc, fuel, ...years]) => [codes, { engineCc, fuel }, ...years]),
  )

export const createSteeringTable = (position: number, codes: { left: Codes; right: Codes }): CodeTable =>
  createFieldTable(position, [
    [codes.left, { steeringSide: 'left' }],
    [codes.right, { steeringSide: 'right' }],
  ])
