import type { BodyType } from '../vehicle'

/** The subset of NHTSA vPIC that `npm run vin:build` writes to `assets/vin/vinTables.json`. */
export interface VinTables {
  /** ISO 8601 date of the newest pattern in the source database. */
  sourceDate: string
  /** Keyed by WMI: positions 1 to 3, followed by positions 12 to 14 for a low-volume manufacturer. */
  manufacturers: Record<string, VinManufacturer | undefined>
  /** The rules of each VIN schema, in the text form of `schemaRules.ts`. A decode reads only those of its WMI. */
  schemas: string[]
  models: VinModel[]
}

export interface VinManufacturer {
  /** Absent when several makes share the WMI. */
  make?: string
  /** Newest first. */
  schemas: SchemaReference[]
}

export type SchemaReference = [yearFrom: number, yearTo: number, schemaIndex: number]

/** `bodyType` is the model's most frequent one. It is absent for chassis, buses and heavy trucks. */
export type VinModel = [make: string, model: string, bodyType?: BodyType]
