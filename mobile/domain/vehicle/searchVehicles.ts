import { filterByQuery } from '../text/filterByQuery'
import type { Vehicle } from './vehicle'

export const searchVehicles = (vehicles: Vehicle[], query: string): Vehicle[] =>
  filterByQuery(vehicles, query, ({ make, model, year, vin, frameNo }) => [make, model, year, vin, frameNo].join(' '))
