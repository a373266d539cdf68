import path from 'node:path'
import { movePoint } from '../../../mobile/domain/geo/bearing'
import { openMapSearch } from '../../../mobile/domain/mapSearch/openMapSearch'
import { openPackFile } from '../../mapPack/packDirectory'
import { openPackRouter } from '../../mapPack/routing/openPackRouter'
import { NIGHT_TIME_MS } from './support/TestMap'

/**
 * A frozen pack of an invented town; never rebuild it. Vine Street runs 1 km east from ORIGIN, and Garden Street
 * 400 m north from its middle. It has no tiles, which are standard PMTiles.
 */
const PACK_DIRECTORY = path.join(__dirname, 'fixtures/format-1')
const ORIGIN = { lat: 42, lon: 43.5 }

describe('a map pack of format version 1', () => {
  const findRoute = () => {
    const destination = movePoint(movePoint(ORIGIN, 90, 500), 0, 400)
    return openPackRouter(PACK_DIRECTORY).findRoute({ origin: ORIGIN, destination, departureTimeMs: NIGHT_TIME_MS })
      .route
  }

  it('gives a route with its instructions and street names', () => {
    expect(findRoute().maneuvers).toMatchObject([
      { type: 'depart', streetName: { en: 'Vine Street' } },
      { type: 'turn', direction: 'left', distanceM: expect.closeTo(500, -1), streetName: { ka: 'ბაღის ქუჩა' } },
      { type: 'arrive', distanceM: expect.closeTo(900, -1) },
    ])
  })

  it('gives the limits, hazards and elevation along a route', () => {
    const { speedLimits, hazards, elevationProfile } = findRoute()

    expect([speedLimits[0], hazards[0], elevationProfile[0]]).toMatchObject([
      { limitKmh: 50 },
      { type: 'speedCamera' },
      { elevationM: 640 },
    ])
  })

  it.each([
    ['ნიმუში', 'Nimushi'],
    ['sample oil', 'Sample Oil'],
    ['garden 7', expect.stringMatching(/Garden.*7|7.*Garden/)],
  ])('finds "%s"', (query, expectedName) => {
    const search = openMapSearch(
      openPackFile(PACK_DIRECTORY, 'search.bin'),
      openPackFile(PACK_DIRECTORY, 'street-search.bin'),
    )

    expect(search.searchText(query, { origin: ORIGIN, language: 'en', limit: 1 })).toMatchObject([
      { name: expectedName },
    ])
  })
})
