import { readFileSync } from 'node:fs'
import type { MultiPolygon } from 'polygon-clipping'
import { merge, mesh } from 'topojson-client'
import type { Position } from 'geojson'
import type * as TopoJson from 'topojson-specification'
import type { Bounds } from '../../../mobile/domain/geo/bounds'

type Country = TopoJson.Polygon<{ name: string }> | TopoJson.MultiPolygon<{ name: string }>

/** What a phone can show at the lowest zoom while its centre is in Georgia. */
export const SURROUNDINGS_BOUNDS: Bounds = { west: 22, south: 24, east: 65, north: 57 }

/** Natural Earth's countries at a scale of 1:10 million or 1:50 million. */
const readCountries = (scale: '10m' | '50m'): { topology: TopoJson.Topology; countries: Country[] } => {
  const topology = JSON.parse(readFileSync(require.resolve(`world-atlas/countries-${scale}.json`), 'utf8'))
  return { topology, countries: topology.objects.countries.geometries }
}

const isGeorgia = (country: TopoJson.GeometryObject): boolean => (country as Country).properties?.name === 'Georgia'

const isInSurroundings = ([lon, lat]: Position): boolean =>
  lon > SURROUNDINGS_BOUNDS.west &&
  lon < SURROUNDINGS_BOUNDS.east &&
  lat > SURROUNDINGS_BOUNDS.south &&
  lat < SURROUNDINGS_BOUNDS.north

/** The land around Georgia, and the borders between the other countries there. */
export const readSurroundings = (): { land: MultiPolygon; foreignBorders: Position[][] } => {
  const { topology, countries } = readCountries('50m')
  const borders = mesh(
    topology,
    { type: 'GeometryCollection', geometries: countries },
    (left, right) => left !== right && !isGeorgia(left) && !isGeorgia(right),
  )
  return {
    land: merge(topology, countries).coordinates.filter(([outerRing]) =>
      outerRing.some(isInSurroundings),
    ) as MultiPolygon,
    foreignBorders: borders.coordinates.filter((line) => line.some(isInSurroundings)),
  }
}

/** A closed, clockwise ring. */
export const readGeorgiaOutline = (): Position[] => {
  const { topology, countries } = readCountries('10m')
  return merge(topology, countries.filter(isGeorgia)).coordinates[0][0]
}
