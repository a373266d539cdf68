import { readFileSync } from 'node:fs'
import path from 'node:path'
import { SAMPLE_PACK_DIRECTORY, buildSamplePacks } from '../../dev/mapPacks'
import { parsePoint } from '../../dev/sampleMap/geometry'
import { JUNCTIONS } from '../../dev/sampleMap/tbilisi/junctions'
import { TOWN_POINTS } from '../../dev/sampleMap/towns'
import { readManifest } from '../../mapPack/packDirectory'
import { openPackRouter } from '../../mapPack/routing/openPackRouter'
import { isPointCovered, readFeatures } from '../mapPack/tiles/readArchive'

const BUILD_TIMEOUT_MS = 300_000
const { Tbilisi, Batumi, Sokhumi, Tskhinvali, Omalo, Stepantsminda } = TOWN_POINTS

let router

const findRoute = (destination, request = {}) =>
  router.findRoute({ origin: Tbilisi, destination, departureTimeMs: 0, ...request })
const getFilePath = (fileName) =>
  path.join(SAMPLE_PACK_DIRECTORY, readManifest(SAMPLE_PACK_DIRECTORY).buildId, fileName)
const listTypes = (items) => [...new Set(items.map(({ type }) => type))].sort()

beforeAll(() => {
  buildSamplePacks()
  router = openPackRouter(SAMPLE_PACK_DIRECTORY)
}, BUILD_TIMEOUT_MS)

describe('sample map', () => {
  it('is named in its manifest', () => {
    expect(readManifest(SAMPLE_PACK_DIRECTORY).name).toBe('Sample map')
  })

  it('reaches every town but the occupied ones', () => {
    const unreachableNames = Object.keys(TOWN_POINTS).filter((name) => findRoute(TOWN_POINTS[name]).status !== 'found')

    expect(unreachableNames).toEqual(['Sokhumi', 'Tskhinvali'])
  })

  it('has every manoeuvre but the U-turn on the way to Batumi', () => {
    expect(listTypes(findRoute(Batumi).route.maneuvers)).toEqual([
      'arrive',
      'depart',
      'fork',
      'offRamp',
      'onRamp',
      'roundabout',
      'turn',
    ])
  })

  it('has a U-turn on University Street', () => {
    const { route } = findRoute(Tbilisi, { origin: parsePoint('41.7221,44.744'), headingDeg: 270 })

    expect(route.maneuvers[1].type).toBe('uTurn')
  })

  it('forbids the U-turn through the second gap of University Street', () => {
    const { route } = findRoute(Tbilisi, { origin: parsePoint('41.7221,44.74'), headingDeg: 270 })

    expect(Math.min(...route.geometry.lons)).toBe(44.735)
  })

  it('forbids the left turn at the university', () => {
    const { route } = findRoute(JUNCTIONS.philharmonia, { origin: parsePoint('41.7099,44.7799'), headingDeg: 210 })

    expect(route.maneuvers[1].direction).toBe('right')
  })

  it('drives around the bollard on Asatiani Street', () => {
    const { route } = findRoute(parsePoint('41.69,44.802'), { origin: JUNCTIONS.sololaki })

    expect(listTypes(route.maneuvers)).toContain('roundabout')
  })

  it('has every hazard on the way to Batumi', () => {
    expect(listTypes(findRoute(Batumi).route.hazards)).toEqual([
      'levelCrossing',
      'mountainPass',
      'speedBump',
      'speedCamera',
    ])
  })

  it.each(['bridges', 'tunnels', 'averageSpeedSections'])('has %s on the way to Batumi', (spanName) => {
    expect(findRoute(Batumi).route[spanName]).toHaveLength(1)
  })

  it('has lane guidance on the way to Batumi', () => {
    expect(findRoute(Batumi).route.maneuvers.some(({ lanes }) => lanes.length > 0)).toBe(true)
  })

  it('warns of the road to Omalo', () => {
    expect(listTypes(findRoute(Omalo).route.warnings)).toEqual(['fourWheelDrive', 'seasonal', 'unpaved'])
  })

  it('climbs above 2,000 m on the way to Stepantsminda', () => {
    const { elevationProfile } = findRoute(Stepantsminda).route

    expect(Math.max(...elevationProfile.map(({ elevationM }) => elevationM))).toBeGreaterThan(2000)
  })

  it.each([
    ['sea', 'the water off Batumi', true, parsePoint('41.68,41.62')],
    ['sea', 'Batumi', false, Batumi],
    ['occupied', 'Sokhumi', true, Sokhumi],
    ['occupied', 'Tskhinvali', true, Tskhinvali],
    ['abroad', 'Tbilisi', false, Tbilisi],
  ])('draws the layer %s over %s: %s', async (layerName, _, expected, point) => {
    const features = await readFeatures(getFilePath('backdrop.pmtiles'), layerName, point, 11)

    expect(isPointCovered(features, point)).toBe(expected)
  })

  it.each([
    ['features.pmtiles', false],
    ['street-labels.pmtiles', true],
  ])('has street labels in %s: %s', async (fileName, expected) => {
    const features = await readFeatures(getFilePath(fileName), 'street', Tbilisi, 14)

    expect(features.length > 0).toBe(expected)
  })

  it('has a sprite for the densest screens', () => {
    const sprite = JSON.parse(readFileSync(getFilePath('sprite@2x.json'), 'utf8'))

    expect(sprite['poi-fuel']).toMatchObject({ width: 60, pixelRatio: 3 })
  })
})
