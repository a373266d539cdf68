import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import fc from 'fast-check'
import { TileType } from 'pmtiles'
import { parsePoint, parsePoints } from '../../../dev/sampleMap/geometry'
import { SampleOsm } from '../../../dev/sampleMap/SampleOsm'
import { OsmData } from '../../../mapPack/osm/OsmData'
import { createAreaFeatures } from '../../../mapPack/tiles/areaFeatures'
import { DetailBudget } from '../../../mapPack/tiles/DetailBudget'
import { PmTilesWriter } from '../../../mapPack/tiles/PmTilesWriter'
import {
  createHouseNumberFeatures,
  createPoiFeatures,
  createSettlementFeatures,
} from '../../../mapPack/tiles/pointFeatures'
import { createRoadFeatures, createStreetNameFeatures } from '../../../mapPack/tiles/roadFeatures'
import { listTiles } from '../../../mapPack/tiles/tileGrid'
import { writeDetailArchive } from '../../../mapPack/tiles/vectorArchives'
import { isPointCovered, openArchive, readFeatures } from './readArchive'

const BOUNDS = { west: 44, south: 41, east: 45, north: 42 }
const CENTER = parsePoint('41.712,44.79')

let directory
let archivePath
let osm

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'tiles-'))
  archivePath = path.join(directory, 'test.pmtiles')
  osm = new SampleOsm()
})

afterEach(() => rmSync(directory, { recursive: true }))

const buildLayer = (createFeatures, layerName, zoom = 14) => {
  writeDetailArchive(archivePath, createFeatures(OsmData.fromElements(osm.elements)), BOUNDS)
  return readFeatures(archivePath, layerName, CENTER, zoom)
}

const createSquare = ({ lat, lon }, radiusDeg) =>
  [
    [-1, -1],
    [-1, 1],
    [1, 1],
    [1, -1],
  ].map(([row, column]) => ({ lat: lat + row * radiusDeg, lon: lon + column * radiusDeg }))

describe('PmTilesWriter', () => {
  const tiles = listTiles(BOUNDS, 14)

  const writeArchive = (getContent) => {
    const writer = new PmTilesWriter(archivePath, { tileType: TileType.Mvt, minZoom: 14, maxZoom: 14, bounds: BOUNDS })
    tiles.forEach((tile) => writer.addTile(tile, Buffer.from(getContent(tile))))
    writer.finishArchive()
    return openArchive(archivePath)
  }

  it('returns each tile of an archive with several leaf directories', async () => {
    const archive = writeArchive(({ x, y }) => `${x}/${y}`)

    expect(tiles.length).toBeGreaterThan(2048)
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...tiles), async ({ x, y }) => {
        expect(Buffer.from((await archive.getZxy(14, x, y)).data).toString()).toBe(`${x}/${y}`)
      }),
    )
  })

  it('stores equal tiles once', async () => {
    expect((await writeArchive(() => 'sea').getHeader()).numTileContents).toBe(1)
  })
})

describe('areas', () => {
  const toMember = (role, ref) => ({ type: 'way', role, ref })
  const listCoverage = (features, lonOffsetsDeg) =>
    lonOffsetsDeg.map((offsetDeg) => isPointCovered(features, { ...CENTER, lon: CENTER.lon + offsetDeg }))

  it('cut a hole from the outer ring that contains it', async () => {
    const otherLake = osm.addArea(createSquare(parsePoint('41.5,44.5'), 0.002), {})
    const lake = osm.addArea(createSquare(CENTER, 0.002), {})
    const island = osm.addArea(createSquare(CENTER, 0.001), {})
    const members = [toMember('outer', lake), toMember('outer', otherLake), toMember('inner', island)]
    osm.addRelation(members, { type: 'multipolygon', natural: 'water' })

    const water = await buildLayer(createAreaFeatures, 'water')

    expect(listCoverage(water, [0, 0.0015])).toEqual([false, true])
  })

  it('cut a hole from the innermost of nested outer rings', () => {
    const roles = ['outer', 'inner', 'outer', 'inner']
    const members = roles.map((role, index) =>
      toMember(role, osm.addArea(createSquare(CENTER, 0.004 - index / 1000), {})),
    )
    osm.addRelation(members.toReversed(), { type: 'multipolygon', natural: 'water' })

    const [{ geometry }] = createAreaFeatures(OsmData.fromElements(osm.elements))

    expect(geometry.coordinates.map((rings) => rings.length)).toEqual([2, 2])
  })

  it('store the buildings of a tile as one feature', async () => {
    osm.addArea(createSquare(CENTER, 0.0001), { building: 'yes' })
    osm.addArea(createSquare({ ...CENTER, lon: CENTER.lon + 0.001 }, 0.0001), { building: 'house' })

    const [buildings] = await buildLayer(createAreaFeatures, 'building')

    expect(listCoverage([buildings], [0, 0.0005, 0.001])).toEqual([true, false, true])
  })

  it('skip a multipolygon whose member is outside the extract', async () => {
    const shore = osm.addWay(createSquare(CENTER, 0.002))
    osm.addRelation([toMember('outer', shore), toMember('outer', 1)], { type: 'multipolygon', natural: 'water' })

    expect([...createAreaFeatures(OsmData.fromElements(osm.elements))]).toEqual([])
  })

  it('put a park above the larger district around it', async () => {
    osm.addArea(createSquare(CENTER, 0.001), { leisure: 'park' })
    osm.addArea(createSquare(CENTER, 0.01), { landuse: 'residential' })

    const landcover = await buildLayer(createAreaFeatures, 'landcover')

    expect(landcover.map(({ properties }) => properties.kind)).toEqual(['residential', 'park'])
  })

  it('fill a tile that is far from any vertex', async () => {
    osm.addArea(createSquare(CENTER, 0.25), { natural: 'wood' })

    expect(isPointCovered(await buildLayer(createAreaFeatures, 'landcover'), CENTER)).toBe(true)
  })
})

describe('buildings beyond the budget', () => {
  /** Each building has five positions, and two fit. Returns whether each is in the tile. */
  const listKeptBuildings = async (buildings) => {
    const centers = buildings.map((_, index) => ({ ...CENTER, lon: CENTER.lon + index / 1000 }))
    buildings.forEach(([radiusDeg, tags], index) =>
      osm.addArea(createSquare(centers[index], radiusDeg), { building: 'yes', ...tags }),
    )
    const features = createAreaFeatures(OsmData.fromElements(osm.elements))
    writeDetailArchive(archivePath, features, BOUNDS, new DetailBudget({ building: 10 }))
    const keptFeatures = await readFeatures(archivePath, 'building', CENTER, 14)
    return centers.map((center) => isPointCovered(keptFeatures, center))
  }

  it('are the smallest ones', async () => {
    expect(await listKeptBuildings([[0.0002], [0.0001], [0.0003]])).toEqual([true, false, true])
  })

  it('are those without a house number first', async () => {
    expect(await listKeptBuildings([[0.0002], [0.0001, { 'addr:housenumber': '1' }], [0.0003]])).toEqual([
      false,
      true,
      true,
    ])
  })
})

describe('roads', () => {
  const eastwardPoints = parsePoints('41.712,44.785 41.712,44.79')

  it('leave residential streets out of the overview', async () => {
    osm.addWay(parsePoints('41.7,44.7 41.7,44.9'), { highway: 'residential' })
    osm.addWay(parsePoints('41.8,44.7 41.8,44.9'), { highway: 'trunk' })

    const roads = await buildLayer(createRoadFeatures, 'road', 7)

    expect(roads.map(({ properties }) => properties.kind)).toEqual(['trunk'])
  })

  it('point the way that traffic flows on a reversed one-way', async () => {
    osm.addWay(eastwardPoints, { highway: 'residential', oneway: '-1' })

    const [{ geometry, properties }] = await buildLayer(createRoadFeatures, 'road')

    expect(properties.isOneWay).toBe(true)
    expect(geometry.coordinates[0][0]).toBeCloseTo(44.79, 4)
  })

  it('give the ways of one street a single label line', async () => {
    osm.addWay(eastwardPoints, { highway: 'residential', name: 'ბარნოვის ქუჩა' })
    osm.addWay(parsePoints('41.713,44.795 41.712,44.79'), { highway: 'residential', name: 'ბარნოვის ქუჩა' })

    expect(await buildLayer(createStreetNameFeatures, 'street')).toHaveLength(1)
  })

  it('keep separate parts of a named street as separate features', async () => {
    osm.addWay(eastwardPoints, { highway: 'residential', name: 'ბარნოვის ქუჩა' })
    osm.addWay(parsePoints('41.713,44.785 41.713,44.79'), { highway: 'residential', name: 'ბარნოვის ქუჩა' })

    expect(await buildLayer(createStreetNameFeatures, 'street')).toHaveLength(2)
  })

  it.each([
    ['ს 1', 'S1'],
    ['E 60;ს1', 'S1'],
    ['შ-42', 'Sh42'],
  ])('show the ref %s as %s', async (ref, expected) => {
    osm.addWay(eastwardPoints, { highway: 'trunk', ref })

    const [shield] = await buildLayer(createRoadFeatures, 'roadNumber')

    expect(shield.properties.en).toBe(expected)
  })
})

describe('points', () => {
  it('include a fuel station that is mapped as an area', async () => {
    osm.addArea(createSquare(CENTER, 0.0002), { amenity: 'fuel' })

    expect(await buildLayer(createPoiFeatures, 'poi')).toMatchObject([{ properties: { kind: 'fuel' } }])
  })

  it.each([
    [false, 'capital'],
    [true, 'city'],
  ])('show a tagged capital with isOccupied %s as a %s', (isOccupied, expectedKind) => {
    const city = { type: 'node', id: 1, ...CENTER, tags: { place: 'city', capital: 'yes', name: 'ქალაქი' } }
    const territory = { country: { containsPoint: () => true }, occupied: { containsPoint: () => isOccupied } }

    const [{ properties }] = createSettlementFeatures(OsmData.fromElements([city]), territory)

    expect(properties.kind).toBe(expectedKind)
  })

  it('include the number of a building', async () => {
    osm.addArea(createSquare(CENTER, 0.0002), { building: 'yes', 'addr:housenumber': '12ა' })

    expect(await buildLayer(createHouseNumberFeatures, 'houseNumber')).toMatchObject([
      { properties: { number: '12ა' } },
    ])
  })
})
