import { getCalendarYear, type CalendarDate } from '../dates/calendarDate'
import type { Fuel, SteeringSide } from '../vehicle/vehicle'
import { getRateTable, type RateTable } from './rateTables'

export const TETRI_PER_GEL = 100

export interface CustomsInput {
  /** The production year. */
  year: number
  engineCc: number
  fuel: Fuel
  steeringSide: SteeringSide
  importDate: CalendarDate
}

export interface CustomsEstimate extends CustomsInput {
  exciseTetri: number
  dutyTetri: number
  feesTetri: number
  totalTetri: number
  rateTableVersion: string
}

export interface SavedEstimate extends CustomsEstimate {
  id: string
  vehicleId: string | null
  savedAt: string
}

/** An amount of `cc × tetriPerCc × percent / 100`, or a flat one. The screen shows the same terms that are summed. */
export type Charge = { cc: number; tetriPerCc: number; percent: number } | { flatTetri: number }

/** Age counts calendar years, so it rises on 1 January. */
export const getCustomsAge = ({ year, importDate }: CustomsInput): number =>
  Math.max(0, getCalendarYear(importDate) - year)

const getExcisePercent = (input: CustomsInput, table: RateTable): number => {
  if (input.steeringSide === 'right') {
    return table.rightHandDrivePercent
  }
  return input.fuel === 'hybrid' && getCustomsAge(input) <= table.hybrid.maxAge ? table.hybrid.percent : 100
}

export const getExciseCharge = (input: CustomsInput, table: RateTable): Charge => {
  const tetriPerCc = table.exciseTetriPerCc[Math.min(getCustomsAge(input), table.exciseTetriPerCc.length - 1)]
  if (input.fuel !== 'electric') {
    return { cc: input.engineCc, tetriPerCc, percent: getExcisePercent(input, table) }
  }
  if (input.steeringSide === 'left') {
    return { flatTetri: 0 }
  }
  const rule = table.electricRightHandDrive
  return 'flatTetri' in rule ? rule : { cc: rule.notionalCc, tetriPerCc, percent: 100 }
}

export const getDutyCharge = (input: CustomsInput, table: RateTable): Charge => {
  const percent = 100 + table.dutyPercentPerYear * Math.max(1, getCustomsAge(input))
  return input.fuel === 'electric'
    ? { flatTetri: 0 }
    : { cc: input.engineCc, tetriPerCc: table.dutyTetriPerCc, percent }
}

const getChargeTetri = (charge: Charge): number =>
  'flatTetri' in charge ? charge.flatTetri : Math.round((charge.cc * charge.tetriPerCc * charge.percent) / 100)

export const estimateCustoms = (input: CustomsInput): CustomsEstimate => {
  const table = getRateTable(input.importDate)
  const exciseTetri = getChargeTetri(getExciseCharge(input, table))
  const dutyTetri = getChargeTetri(getDutyCharge(input, table))
  const feesTetri = Object.values(table.feesTetri).reduce((sumTetri, feeTetri) => sumTetri + feeTetri)
  const totalTetri = exciseTetri + dutyTetri + feesTetri
  return { ...input, exciseTetri, dutyTetri, feesTetri, totalTetri, rateTableVersion: table.version }
}
