import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec'
import { getDistanceM } from '@/domain/geo/distance'
import { fromPosition } from '@/domain/geo/mercator'
import { createTurnArrowFeatures, createTurnArrowLayers } from '@/domain/mapStyle/turnArrow'
import { getPointAtDistance } from '@/domain/routing/routeGeometry'
import { createCornerRoute } from '../../support/drives'

const ROUTE = createCornerRoute()
const [DEPARTURE, TURN, ARRIVAL] = ROUTE.maneuvers

const getTipOffsetM = (maneuver, expectedDistanceM) => {
  const [, head] = createTurnArrowFeatures(ROUTE, maneuver).features
  return getDistanceM(
    fromPosition(head.geometry.coordinates[0][0]),
    getPointAtDistance(ROUTE.geometry, expectedDistanceM),
  )
}

describe('the turn arrow', () => {
  it('ends on the route, 40 m after the turn', () => {
    expect(getTipOffsetM(TURN, TURN.distanceM + 40)).toBeLessThan(0.5)
  })

  it('runs through a roundabout to its exit', () => {
    expect(getTipOffsetM({ ...TURN, roundaboutExit: { distanceM: 2600 } }, 2640)).toBeLessThan(0.5)
  })

  it.each([DEPARTURE, ARRIVAL])('is left out for a manoeuvre of type $type', (maneuver) => {
    expect(createTurnArrowFeatures(ROUTE, maneuver).features).toEqual([])
  })

  it('has valid layers', () => {
    const sources = { arrow: { type: 'geojson', data: createTurnArrowFeatures(ROUTE, TURN) } }

    expect(validateStyleMin({ version: 8, sources, layers: createTurnArrowLayers('arrow') })).toEqual([])
  })
})
