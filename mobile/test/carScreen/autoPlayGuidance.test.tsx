import { ManeuverType, TurnType } from '@iternio/react-native-auto-play'
import { act, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { getLaneImageName, getManeuverImageName } from '@/carScreen/autoPlay/arrowNames'
import { ARROW_IMAGES } from '@/carScreen/autoPlay/generated/arrowImages'
import { DAY_PALETTE, NIGHT_PALETTE } from '@/domain/mapStyle/palettes'
import { TURN_DIRECTIONS } from '@/domain/routing/DrivingRoute'
import { createCornerRoute, createStraightRoute, getGridPoint } from '../support/drives'
import { connectAutoPlay, driveWithAutoPlay, invokeCallback, renderSurface } from './autoPlaySession'
import { hybridObjects } from './nitroMock'

jest.mock('react-native-nitro-modules', () => jest.requireActual('./nitroMock'))

const { AutoPlay, MapTemplate } = hybridObjects

const LANE_ROUTE = createCornerRoute({
  lanes: [
    { directions: ['left', 'straight'], activeDirection: null },
    { directions: ['straight', 'right'], activeDirection: 'right' },
  ],
})

const getManeuvers = () => MapTemplate.updateManeuvers.mock.lastCall[1]

const listLanes = () =>
  getManeuvers()[0].linkedLaneGuidance.lanes.map(({ angles, highlightedAngle, isPreferred }) => ({
    angles,
    highlightedAngle,
    isPreferred,
  }))

const getLandColor = () => screen.getByTestId('map').props.mapStyle.layers[0].paint['background-color']

beforeEach(() => {
  jest.clearAllMocks()
  Platform.OS = 'ios'
})

describe('the manoeuvres of autoPlayDisplay', () => {
  it('sends a turn with its type and distance', async () => {
    await driveWithAutoPlay(createCornerRoute(), 2100)

    expect(getManeuvers()).toMatchObject([
      {
        maneuverType: ManeuverType.Turn,
        turnType: TurnType.NormalRight,
        travelEstimates: { distanceRemaining: { value: 400, unit: 'meters' } },
      },
    ])
  })

  it('sends the exit number and angle of a roundabout', async () => {
    const roundaboutExit = { exitNumber: 2, distanceM: 2540, location: getGridPoint(40, 2500) }

    await driveWithAutoPlay(createCornerRoute({ type: 'roundabout', turnAngleDeg: 90, roundaboutExit }))

    expect(getManeuvers()[0]).toMatchObject({ maneuverType: ManeuverType.Roundabout, exitNumber: 2, angle: 90 })
  })

  it('sends a manoeuvre that follows closely as the second one', async () => {
    const maneuvers = [
      { type: 'turn', direction: 'right', distanceM: 300 },
      { type: 'turn', direction: 'left', distanceM: 340 },
    ]

    await driveWithAutoPlay(createStraightRoute({ maneuvers }), 150)

    expect(getManeuvers().map(({ turnType }) => turnType)).toEqual([TurnType.NormalRight, TurnType.NormalLeft])
  })

  it('sends the remaining distance and time of the trip', async () => {
    await driveWithAutoPlay(createCornerRoute(), 1500)

    expect(MapTemplate.updateTravelEstimates.mock.lastCall[1]).toMatchObject([
      { travelEstimates: { distanceRemaining: { value: 2, unit: 'kilometers' }, timeRemaining: { seconds: 120 } } },
    ])
  })

  it('changes the id of a manoeuvre only when its lanes appear', async () => {
    await driveWithAutoPlay(LANE_ROUTE, 2100)

    const ids = MapTemplate.updateManeuvers.mock.calls.map(([, maneuvers]) => maneuvers[0].id)

    expect(new Set(ids).size).toBe(2)
  })

  it('highlights only the usable lanes on CarPlay', async () => {
    await driveWithAutoPlay(LANE_ROUTE, 2100)

    expect(listLanes()).toEqual([{ angles: [-90, 0] }, { angles: [0], highlightedAngle: 90, isPreferred: true }])
  })

  it('gives every lane a main angle on Android Auto', async () => {
    Platform.OS = 'android'

    await driveWithAutoPlay(LANE_ROUTE, 2100)

    expect(listLanes()[0]).toEqual({ angles: [-90], highlightedAngle: 0, isPreferred: false })
  })

  it.each(TURN_DIRECTIONS)('has an image for every manoeuvre and lane towards %s', (direction) => {
    const types = ['turn', 'fork', 'onRamp', 'offRamp', 'uTurn', 'roundabout']
    const names = [
      ...types.map((type) => getManeuverImageName({ type, direction })),
      ...[direction, null].map((activeDirection) => getLaneImageName({ directions: [direction], activeDirection })),
    ]

    expect(Object.keys(ARROW_IMAGES)).toEqual(expect.arrayContaining(names))
  })
})

describe('the map of autoPlayDisplay', () => {
  it('starts in the car’s night mode', async () => {
    await connectAutoPlay()

    await renderSurface('dark')

    expect(getLandColor()).toBe(NIGHT_PALETTE.land)
  })

  it('changes to day mode with the car', async () => {
    await connectAutoPlay()
    await renderSurface('dark')

    await act(() => invokeCallback(MapTemplate.createMapTemplate.mock.lastCall[0].onAppearanceDidChange, 'light'))

    expect(getLandColor()).toBe(DAY_PALETTE.land)
  })

  it('keeps the position clear of the car’s controls', async () => {
    await driveWithAutoPlay(createCornerRoute())
    await renderSurface()
    const insets = { top: 0, right: 0, bottom: 0, left: 180 }

    await act(() => invokeCallback(AutoPlay.addSafeAreaInsetsListener.mock.lastCall[1], insets))

    expect(screen.getByTestId('map').props.cameraMove.view.padding.left).toBe(180)
  })

  it('shows the speed limit during a trip', async () => {
    await driveWithAutoPlay(createCornerRoute(), 60)

    await renderSurface()

    expect(screen.getByLabelText('Speed limit 60')).toBeOnTheScreen()
  })

  it('is replaced by a message when the map is removed', async () => {
    const { stores } = await connectAutoPlay()
    await renderSurface()

    await act(() => stores.mapPack.getState().replaceInstallation(null))

    expect(screen.getByText('The map is not downloaded')).toBeOnTheScreen()
  })

  it('is mounted again when an Android phone leaves the app', async () => {
    Platform.OS = 'android'
    const { fakes } = await connectAutoPlay()
    await renderSurface()
    const pausedMap = screen.getByTestId('map')

    await act(() => invokeCallback(fakes.appLifecycle.setForeground, false))

    expect(screen.getByTestId('map') === pausedMap).toBe(false)
  })
})
