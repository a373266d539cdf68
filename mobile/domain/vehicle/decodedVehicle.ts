import type { BodyType, Fuel, SteeringSide } from './vehicle'

/** What a VIN or frame number states. A field that it does not determine is absent. */
export interface DecodedVehicle {
  make?: string
  model?: string
  /** In place of `model`, when several models share the code. */
  modelCandidates?: string[]
  year?: number
  engineCc?: number
  fuel?: Fuel
  bodyType?: BodyType
  steeringSide?: SteeringSide
}

/** A table row names one model, or all those that share its code. */
export type ModelNames = string | string[]

export const toModelFields = (modelNames: ModelNames): DecodedVehicle =>
  Array.isArray(modelNames) ? { modelCandidates: modelNames } : { model: modelNames }

/** Lists the models that `vehicle` can be; empty when nothing is known. */
export const listPossibleModels = ({ model, modelCandidates = [] }: DecodedVehicle): string[] =>
  model === undefined ? modelCandidates : [model]
