import { createCornerRoute } from '../support/drives'
import { driveAlong } from '../support/trips'
import { connectAutoPlay, driveWithAutoPlay, emitConnectionEvent, invokeCallback } from './autoPlaySession'
import { hybridObjects } from './nitroMock'

jest.mock('react-native-nitro-modules', () => jest.requireActual('./nitroMock'))

const { AutoPlay, MapTemplate, ListTemplate, MessageTemplate } = hybridObjects

const getList = () => ListTemplate.createListTemplate.mock.lastCall[0]

const openList = () => invokeCallback(AutoPlay.setTemplateHeaderActions.mock.lastCall[1][0].onPress)

const pressStart = async () => {
  await openList()
  await invokeCallback(getList().sections[0].items[0].onPress)
  const onTripStarted = MapTemplate.showTripSelector.mock.lastCall[5]
  await invokeCallback(onTripStarted)
}

beforeEach(() => jest.clearAllMocks())

describe('the pages of autoPlayDisplay', () => {
  it('shows a destination with its address and an icon from the embedded font', async () => {
    await connectAutoPlay()

    await openList()

    expect(getList().sections[0].items).toMatchObject([
      {
        title: { text: 'Vake Park' },
        detailedText: { text: 'Tbilisi' },
        image: { fontName: 'MaterialCommunityIcons' },
      },
    ])
  })

  it('pushes a page once while the car moves', async () => {
    const { fakes } = await connectAutoPlay()
    await openList()

    await driveAlong(fakes, createCornerRoute(), 0, 60)

    expect(AutoPlay.pushTemplate).toHaveBeenCalledTimes(1)
  })

  it('pushes a page again after the car has refused it', async () => {
    const { fakes } = await connectAutoPlay()
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined)
    AutoPlay.pushTemplate.mockRejectedValueOnce(new Error('pushTemplate failed'))
    await openList()

    await driveAlong(fakes, createCornerRoute(), 0, 60)

    expect(AutoPlay.pushTemplate).toHaveBeenCalledTimes(2)
  })

  it('returns to the map on Back', async () => {
    await connectAutoPlay()
    await openList()

    await invokeCallback(getList().headerActions.find(({ type }) => type === 'back').onPress)

    expect(AutoPlay.popToRootTemplate).toHaveBeenCalledTimes(1)
  })

  it('starts the trip from the trip selector', async () => {
    const { stores } = await connectAutoPlay()

    await pressStart()

    expect(MapTemplate.startNavigation.mock.lastCall[1]).toMatchObject({
      id: stores.trip.getState().trip.id,
      routeChoice: { steps: [{ name: 'My location' }, { name: 'Vake Park' }] },
    })
  })

  it('ends the trip selector’s own navigation session when a notice blocks the trip', async () => {
    await connectAutoPlay({ isSubscribed: false })

    await pressStart()

    expect(MapTemplate.stopNavigation).toHaveBeenCalledTimes(1)
  })

  it('puts the title and the text of a message into a CarPlay alert', async () => {
    await connectAutoPlay({ isSubscribed: false })

    await pressStart()

    expect(MessageTemplate.createMessageTemplate.mock.lastCall[0]).toMatchObject({
      message: { text: expect.stringMatching(/^This is your one free drive\nIt lasts/) },
      actions: [{ title: 'Use my free drive' }, { title: 'Cancel' }],
    })
  })

  it('previews the coordinates of a navigation intent', async () => {
    await connectAutoPlay()

    await invokeCallback(AutoPlay.addListenerVoiceInput.mock.lastCall[0], undefined, '41.7151,44.8271')

    const [trip] = MapTemplate.showTripSelector.mock.lastCall[1]
    expect(trip.routeChoices[0].steps[1]).toMatchObject({ latitude: 41.7151, longitude: 44.8271 })
  })
})

describe('the session of autoPlayDisplay', () => {
  const stopNavigationFromCar = () => invokeCallback(MapTemplate.createMapTemplate.mock.lastCall[0].onStopNavigation)

  it('ends the trip when another navigator takes over', async () => {
    const { stores } = await driveWithAutoPlay(createCornerRoute())

    await stopNavigationFromCar()

    expect(stores.trip.getState().trip).toBeNull()
  })

  it('keeps the trip when navigation stops because the car has disconnected', async () => {
    const { stores } = await driveWithAutoPlay(createCornerRoute())
    AutoPlay.isConnected.mockReturnValueOnce(false)

    await stopNavigationFromCar()

    expect(stores.trip.getState().trip).not.toBeNull()
  })

  it('sends nothing to a disconnected car', async () => {
    const { fakes } = await driveWithAutoPlay(createCornerRoute())
    await emitConnectionEvent('didDisconnect')
    MapTemplate.updateManeuvers.mockClear()

    await driveAlong(fakes, createCornerRoute(), 15, 60)

    expect(MapTemplate.updateManeuvers).not.toHaveBeenCalled()
  })

  it('starts one navigation session for each connection', async () => {
    await driveWithAutoPlay(createCornerRoute(), 60)

    await emitConnectionEvent('didDisconnect')
    await emitConnectionEvent('didConnect')

    expect(MapTemplate.startNavigation).toHaveBeenCalledTimes(2)
  })

  it('ends the navigation session with the trip', async () => {
    const { stores } = await driveWithAutoPlay(createCornerRoute())

    await invokeCallback(stores.trip.getState().endTrip)

    expect(MapTemplate.stopNavigation).toHaveBeenCalledTimes(1)
  })
})
