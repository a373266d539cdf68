import type { ModelNames } from '../decodedVehicle'
import type { BodyType, Fuel } from '../vehicle'

/** One model with one engine. Where badge twins share `prefixes`, it names them all unless one predominates. */
export type FrameRow = [modelNames: ModelNames, bodyType: BodyType, engineCc: number, fuel: Fuel, prefixes: string]

export interface FrameTable {
  make: string
  /** The number of digits after the dash. */
  serialLength: number
  rows: FrameRow[]
}

export const listRowPrefixes = ([, , , , prefixes]: FrameRow): string[] => prefixes.split(' ')
