import { act, screen } from '@testing-library/react-native'
import { createCornerRoute, getGridPoint } from '../support/drives'
import { driveAlong } from '../support/trips'
import { connectAutoPlay, driveWithAutoPlay, invokeCallback, renderSurface } from './autoPlaySession'
import { hybridObjects } from './nitroMock'

jest.mock('react-native-nitro-modules', () => jest.requireActual('./nitroMock'))

const { AutoPlay, MapTemplate } = hybridObjects
const ROUTE = createCornerRoute()

const getTemplate = () => MapTemplate.createMapTemplate.mock.lastCall[0]
const getCameraView = () => screen.getByTestId('map').props.cameraMove.view
const sendEvent = (callback, ...values) => act(() => invokeCallback(callback, ...values))
const dragMapDown = () => sendEvent(getTemplate().onDidPan, { x: 0, y: 50 })
const pinchMap = (scale) => sendEvent(getTemplate().onDidUpdateZoomGestureWithCenter, { x: 0, y: 0 }, scale)

const showIdleMap = async () => {
  const app = await connectAutoPlay()
  await renderSurface()
  return app
}

beforeEach(() => jest.clearAllMocks())

describe('zooming the car’s map', () => {
  it.each([
    ['plus', 1, 16],
    ['minus', 2, 14],
  ])('changes the zoom by one level with the %s button', async (_name, buttonIndex, expectedZoom) => {
    await showIdleMap()

    await sendEvent(getTemplate().mapButtons[buttonIndex].onPress)

    expect(getCameraView().zoom).toBe(expectedZoom)
  })

  it('follows a pinch', async () => {
    await showIdleMap()

    await pinchMap(0.25)

    expect(getCameraView().zoom).toBe(13)
  })

  it('ignores a pinch with a negative scale', async () => {
    await showIdleMap()

    await pinchMap(-0.5)

    expect(getCameraView().zoom).toBe(15)
  })

  it('zooms out at once after a pinch beyond the limit', async () => {
    await showIdleMap()
    await pinchMap(64)

    await pinchMap(0.5)

    expect(getCameraView().zoom).toBe(16)
  })
})

describe('dragging the car’s map', () => {
  it('moves the centre against the drag', async () => {
    await showIdleMap()

    await dragMapDown()

    expect(getCameraView().center[1]).toBeGreaterThan(getGridPoint(0, 0).lat)
  })

  it('ends with the recentre button', async () => {
    await showIdleMap()
    const followingView = getCameraView()
    await dragMapDown()

    await sendEvent(AutoPlay.setTemplateHeaderActions.mock.lastCall[1].at(-1).onPress)

    expect(getCameraView()).toEqual(followingView)
  })

  it('stops following the car', async () => {
    const { fakes } = await driveWithAutoPlay(ROUTE, 30)
    await renderSurface()
    await dragMapDown()
    const draggedView = getCameraView()

    await act(() => driveAlong(fakes, ROUTE, 45, 120))

    expect(getCameraView()).toEqual(draggedView)
  })

  it('ends after 15 s of driving', async () => {
    const { fakes, stores } = await driveWithAutoPlay(ROUTE, 30)
    await dragMapDown()

    await driveAlong(fakes, ROUTE, 45, 330)

    expect(stores.carScreen.getState().cameraOffset.drag).toBeNull()
  })

  it('lasts while the car stands', async () => {
    const { fakes, stores } = await connectAutoPlay()
    await dragMapDown()

    fakes.tripClock.advanceTime(60_000)
    await invokeCallback(fakes.locationProvider.sendFix, getGridPoint(0, 0))

    expect(stores.carScreen.getState().cameraOffset.drag).toEqual({ x: 0, y: 50 })
  })
})
