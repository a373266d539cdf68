/** Reads the columns that describe a vehicle, which listing and auction files share. */
import type { NameResolver } from '@/domain/names'
import { type Fuel, FUELS, MAX_ENGINE_CC, MAX_NAME_LENGTH, MAX_YEAR, MIN_YEAR } from '@/domain/vehicle'
import type { CsvRow } from '@/importers/csv/CsvRow'

interface VehicleColumns {
  make: string
  model: string
  make_key: string
  model_key: string
  year: number
  engine_cc: number
  fuel: Fuel | null
}

export const STAGED_VEHICLE_COLUMNS: Record<keyof VehicleColumns, string> = {
  make: 'text',
  model: 'text',
  make_key: 'text COLLATE "C"',
  model_key: 'text COLLATE "C"',
  year: 'integer',
  engine_cc: 'integer',
  fuel: 'fuel',
}

const MIN_ENGINE_CC = 20

const FUEL_ALIASES = new Map<string, Fuel>([
  ['gasoline', 'petrol'],
  ['hybrid engine', 'hybrid'],
  ['plug-in hybrid', 'hybrid'],
])

export const readName = (row: CsvRow, column: string): string => {
  const name = row.getText(column) ?? row.rejectCell(column, 'is empty')
  if (!/[\p{L}\d]/u.test(name)) {
    row.rejectCell(column, 'has no letter or digit')
  }
  return name.length <= MAX_NAME_LENGTH ? name : row.rejectCell(column, `is longer than ${MAX_NAME_LENGTH} characters`)
}

const readYear = (row: CsvRow): number => {
  const year = row.getInteger('year') ?? row.rejectCell('year', 'is empty')
  return year >= MIN_YEAR && year <= MAX_YEAR ? year : row.rejectCell('year', `is outside ${MIN_YEAR} to ${MAX_YEAR}`)
}

/** A fuel that the app does not have, such as hydrogen, is stored as unknown. */
const readFuel = (row: CsvRow): Fuel | null => {
  const name = row.getText('fuel')?.toLowerCase() ?? ''
  return FUELS.find((fuel) => fuel === name) ?? FUEL_ALIASES.get(name) ?? null
}

/** Returns 0 for an electric car, for which sellers enter a token size such as 50 or 100. */
const readEngineCc = (row: CsvRow, fuel: Fuel | null): number => {
  const engineCc = fuel === 'electric' ? 0 : (row.getNumber('engineCc') ?? 0)
  if (engineCc > 0 && engineCc < MIN_ENGINE_CC) {
    row.rejectCell('engineCc', 'is in litres; expected cubic centimetres')
  }
  return engineCc <= MAX_ENGINE_CC ? Math.round(engineCc) : row.rejectCell('engineCc', `exceeds ${MAX_ENGINE_CC}`)
}

export const readVehicleColumns = (row: CsvRow, resolveNames: NameResolver): VehicleColumns => {
  const make = readName(row, 'make')
  const model = readName(row, 'model')
  const { makeKey, modelKey } = resolveNames(make, model)
  const year = readYear(row)
  const fuel = readFuel(row)
  return { make, model, make_key: makeKey, model_key: modelKey, year, engine_cc: readEngineCc(row, fuel), fuel }
}
