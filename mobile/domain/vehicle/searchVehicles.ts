import { matchesQuery } from '../text/matchesQuery'
import type { Vehicle } from './vehicle'

export const searchVehicles = (vehicles: Vehicle[], query: string): Vehicle[] =>
  vehicles.filter(({ make, model, year, vin, frameNo }) =>
    matchesQuery([make, model, year, vin, frameNo].join(' '), query),
  )
