import { startTrip } from '@/stores/workflows/trip/startTrip'
import { createFakes } from '../fakes'
import { connectCar } from '../support/carScreen'
import { createCornerRoute } from '../support/drives'
import { driveAlong, TRIP_DESTINATION } from '../support/trips'

const listLabels = (rows) => rows.map(({ label }) => label)

const openSearch = async () => {
  const context = await connectCar()
  await context.car.sendFix()
  await context.car.pressButtons('Search')
  return context
}

describe('search in the car', () => {
  it('lists the results for the typed text with their distance', async () => {
    const { car } = await openSearch()

    await car.sendCommand({ type: 'searchText', query: 'nari' })

    expect(car.getView().page.rows).toMatchObject([
      { label: 'Narikala', detail: expect.stringMatching(/^[\d.]+\skm\s·\sFortress\s·\sTbilisi$/) },
    ])
  })

  it('previews the route to a result', async () => {
    const { car } = await openSearch()
    await car.sendCommand({ type: 'searchText', query: 'bat' })

    await car.pressButtons('Batumi')

    expect(car.getView().page.route.destination.label).toBe('Batumi')
  })

  it('stays closed when a text arrives after Back', async () => {
    const { car } = await openSearch()
    await car.sendCommand({ type: 'showMap' })

    await car.sendCommand({ type: 'searchText', query: 'bat' })

    expect(car.getView().page).toBeNull()
  })

  it('asks for the map when none is downloaded', async () => {
    const { car } = await connectCar({ fakes: createFakes() })

    await car.pressButtons('Search')

    expect(car.getView().page.title).toBe('The map is not downloaded')
  })
})

describe('nearby categories in the car', () => {
  it('list their sites without typing', async () => {
    const { car } = await openSearch()

    await car.pressButtons('Fuel')

    expect(listLabels(car.getView().page.sections[0].rows)).toEqual(['Gulf', 'Wissol'])
  })

  it('keep their list unchanged while the car moves', async () => {
    const { car, fakes } = await openSearch()
    await car.pressButtons('Fuel')
    const { page } = car.getView()

    await driveAlong(fakes, createCornerRoute(), 0, 300)

    expect(car.getView().page).toEqual(page)
  })

  it('say when the map has no such site', async () => {
    const { car } = await openSearch()

    await car.pressButtons('Car wash')

    expect(car.getView().page.text).toBe('The map has no such places yet.')
  })

  it('are left out without a position', async () => {
    const { car } = await connectCar()

    await car.pressButtons('Search')

    expect(car.getView().page.rows).toEqual([])
  })

  it('replace the destination of a trip under way', async () => {
    const { car, runtime, stores } = await connectCar()
    await startTrip(runtime, TRIP_DESTINATION, createCornerRoute())
    await car.sendFix()

    await car.pressButtons('Search', 'Fuel', 'Wissol', 'Start')

    expect(stores.trip.getState().trip.destination.label).toBe('Wissol')
  })
})
