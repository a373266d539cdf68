import { listPossibleModels, type DecodedVehicle } from '../decodedVehicle'
import { loadVinFormats } from '../loadTables'
import type { BodyType } from '../vehicle'
import { decodeVinFormat } from './vinFormat'

export interface TypeCodeModel {
  make: string
  model: string
  /** Absent when the model has several bodies. */
  bodyType?: BodyType
}

/** `vin` is 17 upper-case characters. Returns null when it is in none of the known formats. */
export const decodeTypeCode = (vin: string, currentYear: number): DecodedVehicle | null => {
  const format = loadVinFormats().find(({ pattern }) => pattern.test(vin))
  return format ? decodeVinFormat(format, vin, currentYear) : null
}

/** Lists each model that `decodeTypeCode` can return, once. */
export const listTypeCodeModels = (): TypeCodeModel[] => {
  const modelsByName = new Map<string, TypeCodeModel>()
  for (const { make, tables } of loadVinFormats()) {
    for (const { fields } of tables.flat()) {
      const { bodyType } = fields
      for (const model of listPossibleModels(fields)) {
        const name = `${make} ${model}`
        const hasSeveralBodies = modelsByName.has(name) && modelsByName.get(name)?.bodyType !== bodyType
        modelsByName.set(name, { make, model, bodyType: hasSeveralBodies ? undefined : bodyType })
      }
    }
  }
  return [...modelsByName.values()]
}
