import type { DecodedVehicle } from '../decodedVehicle'
import type { BodyType } from '../vehicle'
import { findFields } from './codeTable'
import { LADA_FORMATS as VIN_FORMATS } from './makes/lada'

export interface TypeCodeModel {
  make: string
  model: string
  /** Absent when the model has several bodies, or one that `BodyType` lacks. */
  bodyType?: BodyType
}

/** `vin` is 17 upper-case characters. Returns null when it is in none of the known formats. */
export const decodeTypeCode = (vin: string, currentYear: number): DecodedVehicle | null => {
  const format = VIN_FORMATS.find(({ pattern }) => pattern.test(vin))
  if (!format) {
    return null
  }
  const year = format.decodeYear?.(vin, currentYear)
  return Object.assign({ make: format.make, year }, ...format.tables.map((table) => findFields(table, vin, year)))
}

export const listTypeCodeModels = (): TypeCodeModel[] =>
  VIN_FORMATS.flatMap(({ make, tables }) =>
    tables.flat().flatMap(({ fields: { model, bodyType } }) => (model ? [{ make, model, bodyType }] : [])),
  )
