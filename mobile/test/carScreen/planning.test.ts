import { createFakes } from '../fakes'
import { connectCar } from '../support/carScreen'
import { createCornerRoute, getGridPoint } from '../support/drives'
import { createDrivingFakes, TRIP_DESTINATION } from '../support/trips'

const HOME = { kind: 'home', label: '', detail: 'Saburtalo', coordinate: getGridPoint(0, 4000) }

const listSections = (car) =>
  car.getView().page.sections.map(({ title, rows }) => [title, rows.map((row) => row.label)])

afterEach(() => jest.restoreAllMocks())

describe('the destination list', () => {
  it('lists saved places above recent destinations', async () => {
    const { car, stores } = await connectCar()
    await stores.places.getState().savePlace(HOME)

    await car.pressButtons('Where to?')

    expect(listSections(car)).toEqual([
      ['Saved places', ['Home']],
      ['Recent', ['Vake Park']],
    ])
  })

  it('does not repeat a saved place as a recent destination', async () => {
    const { car, stores } = await connectCar()
    await stores.places.getState().savePlace({ ...TRIP_DESTINATION, kind: 'work' })

    await car.pressButtons('Where to?')

    expect(listSections(car)).toEqual([['Saved places', ['Work']]])
  })

  it('follows the app language while it is open', async () => {
    const { car, stores } = await connectCar()
    await car.pressButtons('Where to?')

    await stores.settings.getState().updateSettings({ language: 'ka' })

    expect(car.getView().page.title).toBe('სად მიდიხართ?')
  })

  it('says that there are no places yet', async () => {
    const { car, stores } = await connectCar()
    await stores.places.getState().clearRecentDestinations()

    await car.pressButtons('Where to?')

    expect(car.getView().page.title).toBe('No places yet')
  })

  it('asks for the map when none is downloaded', async () => {
    const { car } = await connectCar({ fakes: createFakes() })

    await car.pressButtons('Where to?')

    expect(car.getView().page.text).toBe('When parked, download the map in the app on your phone.')
  })

  it.each(['undetermined', 'denied'])('asks for the location permission when it is %s', async (status) => {
    const fakes = await createDrivingFakes()
    fakes.locationProvider.permission.status = status
    const { car } = await connectCar({ fakes })

    await car.pressButtons('Where to?')

    expect(car.getView().page.text).toBe('When parked, allow location for this app on your phone.')
  })

  it('appears once the permission is granted on the phone', async () => {
    const fakes = await createDrivingFakes()
    fakes.locationProvider.permission.status = 'undetermined'
    const { car, stores } = await connectCar({ fakes })
    await car.pressButtons('Where to?')

    await stores.locationPermission.getState().requestAccess()

    expect(car.getView().page.kind).toBe('list')
  })
})

describe('the route preview', () => {
  it('shows the distance and duration of the route', async () => {
    const { car } = await connectCar()

    await car.openPreview()

    expect(car.getView().page.route).toMatchObject({ distance: { value: 3.5, unit: 'kilometers' }, durationS: 210 })
  })

  it('shows the warnings of the route', async () => {
    const { car } = await connectCar()

    await car.openPreview(createCornerRoute({}, { warnings: [{ type: 'unpaved', lengthM: 400 }] }))

    expect(car.getView().page.note).toBe('400\u00A0m of unpaved road')
  })

  it('says that it is waiting for a position', async () => {
    const { car } = await connectCar()

    await car.pressButtons('Where to?', 'Vake Park')

    expect(car.getView().page.title).toBe('Finding your location…')
  })

  it('opens with the first fix', async () => {
    const { car } = await connectCar()
    await car.pressButtons('Where to?', 'Vake Park')

    await car.sendFix()

    expect(car.getView().page.kind).toBe('preview')
  })

  it('stays closed when the driver has cancelled before the first fix', async () => {
    const { car } = await connectCar()
    await car.pressButtons('Where to?', 'Vake Park', 'Cancel')

    await car.sendFix()

    expect(car.getView().page).toBeNull()
  })

  it('gives the reason when there is no route', async () => {
    const { car, fakes } = await connectCar()
    fakes.router.queueResult({ status: 'noRoute', reason: 'occupiedTerritory', endpoint: 'destination' })

    await car.openPreview()

    expect(car.getView().page).toMatchObject({
      title: 'No route available',
      text: 'This place is beyond the occupation line. Routes never cross it.',
    })
  })

  it('reports a failure of the router', async () => {
    const { car, fakes } = await connectCar()
    jest.spyOn(console, 'warn').mockImplementation()
    jest.spyOn(fakes.router, 'findRoute').mockImplementation(() => {
      throw new Error('Read failed')
    })

    await car.openPreview()

    expect(car.getView().page.title).toBe('Something went wrong')
  })
})

describe('a request from the voice assistant', () => {
  it('previews the route to a named position', async () => {
    const { car } = await connectCar()
    await car.sendFix()

    await car.sendCommand({ type: 'findDestination', coordinate: HOME.coordinate, query: 'Lisi Lake' })

    expect(car.getView().page.route.destination).toMatchObject({ label: 'Lisi Lake', coordinate: HOME.coordinate })
  })

  it('previews the route to the best search result', async () => {
    const { car, fakes } = await connectCar()
    const result = { name: 'Lisi Lake', address: null, area: 'Tbilisi', coordinate: HOME.coordinate }
    jest.spyOn(fakes.mapSearch, 'searchText').mockReturnValue([result])
    await car.sendFix()

    await car.sendCommand({ type: 'findDestination', coordinate: null, query: 'lisi' })

    expect(car.getView().page.route.destination.label).toBe('Lisi Lake')
  })

  it('says that nothing was found', async () => {
    const { car } = await connectCar()

    await car.sendCommand({ type: 'findDestination', coordinate: null, query: 'xyzzy' })

    expect(car.getView().page.title).toBe('Nothing found')
  })
})
