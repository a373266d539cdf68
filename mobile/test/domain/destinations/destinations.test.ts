import { prependRecentDestination } from '@/domain/destinations/destination'
import { listAvailableKinds, placeFormSchema } from '@/domain/destinations/place'
import {
  findMountainAltitudeM,
  getDestinationGapM,
  sortWarnings,
  summarizeMountainRoute,
} from '@/domain/destinations/routeSummary'

const createDestination = (index) => ({
  label: `${index}`,
  detail: null,
  coordinate: { lat: 41 + index / 100, lon: 44 },
})
const createProfile = (...elevationsM) => elevationsM.map((elevationM, index) => ({ distanceM: index, elevationM }))

describe('prependRecentDestination', () => {
  it('moves a repeated destination to the front', () => {
    const recents = prependRecentDestination([1, 2].map(createDestination), createDestination(2))

    expect(recents.map(({ label }) => label)).toEqual(['2', '1'])
  })

  it('keeps 10 destinations', () => {
    const recents = Array.from({ length: 10 }, (_, index) => createDestination(index))

    expect(prependRecentDestination(recents, createDestination(10))).toHaveLength(10)
  })
})

describe('places', () => {
  const home = { id: 'home-id', kind: 'home', ...createDestination(1) }

  it('does not offer a second home', () => {
    expect(listAvailableKinds([home])).toEqual(['work', 'custom'])
  })

  it('lets the home place keep its kind', () => {
    expect(listAvailableKinds([home], 'home-id')).toContain('home')
  })

  it.each([
    ['custom', false],
    ['work', true],
  ])('validates a blank label of a %s place as %s', (kind, isValid) => {
    expect(placeFormSchema.safeParse({ kind, label: ' ', location: createDestination(1) }).success).toBe(isValid)
  })
})

describe('summarizeMountainRoute', () => {
  it('returns null for a lowland route', () => {
    expect(summarizeMountainRoute(createProfile(400, 800, 500))).toBeNull()
  })

  it('finds the highest point of a climb', () => {
    expect(summarizeMountainRoute(createProfile(400, 2380, 1750)).highest.elevationM).toBe(2380)
  })

  it('counts a level road above 1,500 m', () => {
    expect(summarizeMountainRoute(createProfile(2000, 2050))).not.toBeNull()
  })
})

describe('getDestinationGapM', () => {
  const route = { distanceM: 1112, geometry: { lats: [41, 41.01], lons: [44, 44], distancesM: [0, 1112] } }

  it('returns null for a destination within 300 m of the end of the route', () => {
    expect(getDestinationGapM(route, { lat: 41.012, lon: 44 })).toBeNull()
  })

  it('measures the distance to a destination beyond the road', () => {
    expect(getDestinationGapM(route, { lat: 41.02, lon: 44 })).toBeCloseTo(1112, 0)
  })
})

describe('sortWarnings', () => {
  it('puts the occupation line first', () => {
    expect(sortWarnings([{ type: 'unpaved' }, { type: 'nearOccupationLine' }])[0].type).toBe('nearOccupationLine')
  })
})

describe('findMountainAltitudeM', () => {
  const profile = [800, 1200, 2000].map((elevationM, index) => ({ distanceM: index * 1000, elevationM }))

  it.each([
    ['interpolates between two samples', 1250, 1400],
    ['keeps the last sample past the end', 2100, 2000],
    ['returns null below 1,000 m', 400, null],
  ])('%s', (_title, distanceM, expectedAltitudeM) => {
    expect(findMountainAltitudeM(profile, distanceM)).toBe(expectedAltitudeM)
  })

  it('returns null for a map without elevation', () => {
    expect(findMountainAltitudeM([], 0)).toBeNull()
  })
})
