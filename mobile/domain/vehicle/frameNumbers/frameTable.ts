import type { BodyType, Fuel } from '../vehicle'

/**
 * One model with one engine. `model` lists several names when badge twins share the prefixes and none predominates.
 * `prefixes` are separated by spaces.
 */
export type FrameRow = [model: string | string[], bodyType: BodyType, engineCc: number, fuel: Fuel, prefixes: string]

export interface FrameTable {
  make: string
  /** The number of digits after the dash. */
  serialLength: number
  rows: FrameRow[]
}
