import { screen } from '@testing-library/react-native'
import { MapPackError } from '@/domain/mapPack/MapPackError'
import { navigationRef } from '@/navigation/RootStack'
import { createFakes } from '../fakes'
import { createFakeRoute } from '../fakes/createFakeRouter'
import { createMapBuild, installMapPack } from '../fakes/mapPack'
import { actAndFlush, openScreen, pressButton, renderApp, typeText } from '../support/renderApp'

const POSITION = { lat: 41.6934, lon: 44.8015 }
const GORI = { label: 'Gori', detail: null, coordinate: { lat: 41.98, lon: 44.11 } }
const SHORT_LINK = 'https://maps.app.goo.gl/abc'

const renderNavigator = async ({ permission = 'granted', hasStreetNames = true, fakes = createFakes() } = {}) => {
  fakes.locationProvider.permission.status = permission
  await installMapPack(fakes, { hasStreetNames })
  const context = await renderApp({ fakes })
  await openScreen('Tabs', { screen: 'Map' })
  return context
}

const sendFix = (fakes, position = POSITION) => actAndFlush(() => fakes.locationProvider.sendFix(position))
const getMapProps = () => screen.getByTestId('map').props
const shareText = (fakes, text) => actAndFlush(() => fakes.shareTarget.shareText(text))
const throwReadError = () => {
  throw new Error('Out of memory')
}

describe('Navigator tab', () => {
  it('opens the route to a search result and lists it as recent', async () => {
    const { stores } = await renderNavigator()

    await pressButton('Where to?')
    await typeText('Where to?', 'bat')
    await pressButton(/^Batumi/)

    expect(navigationRef.getCurrentRoute().name).toBe('RoutePreview')
    expect(stores.places.getState().recentDestinations).toMatchObject([{ label: 'Batumi' }])
  })

  it('offers the street names in search when they are missing', async () => {
    await renderNavigator({ hasStreetNames: false })

    await pressButton('Where to?')
    await typeText('Where to?', 'Kostava 12')

    expect(screen.getByRole('button', { name: 'Get street names' })).toBeOnTheScreen()
  })

  it('offers pasted coordinates as a result', async () => {
    await renderNavigator()

    await pressButton('Where to?')
    await typeText('Where to?', '41.98, 44.11')

    expect(screen.getByRole('button', { name: /^41.98000, 44.11000/ })).toBeOnTheScreen()
  })

  it('lists nearby sites with their distance', async () => {
    const { fakes } = await renderNavigator()
    await sendFix(fakes)

    await pressButton('Fuel')

    expect(screen.getByRole('button', { name: /^Gulf/ })).toHaveTextContent(/7\d0\sm/)
  })

  it('links to the system settings when location is denied', async () => {
    const { fakes } = await renderNavigator({ permission: 'denied' })

    await pressButton('My location')
    await pressButton('Open phone settings')

    expect(fakes.systemActions.openAppSettings).toHaveBeenCalledTimes(1)
  })

  it('searches again after a failed read', async () => {
    const { fakes } = await renderNavigator()
    await pressButton('Where to?')
    const searchText = jest.spyOn(fakes.mapSearch, 'searchText').mockImplementation(throwReadError)
    await typeText('Where to?', 'bat')
    searchText.mockRestore()

    await pressButton('Try again')

    expect(screen.getByRole('button', { name: /^Batumi/ })).toBeOnTheScreen()
  })

  it('builds the route again after a failed read', async () => {
    const { fakes } = await renderNavigator()
    const findRoute = jest.spyOn(fakes.router, 'findRoute').mockImplementation(throwReadError)
    await openScreen('RoutePreview', { destination: GORI })
    await sendFix(fakes)
    findRoute.mockRestore()

    await pressButton('Try again')

    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen()
  })

  it('prompts for the download when search finds the pack damaged', async () => {
    const { fakes } = await renderNavigator()
    fakes.mapSearch.searchText = () => {
      throw new MapPackError('truncated', 'Read 0 of 8 bytes')
    }

    await pressButton('Where to?')
    await typeText('Where to?', 'bat')

    expect(screen.getByRole('button', { name: /Download again/ })).toBeOnTheScreen()
  })
})

describe('map gestures', () => {
  const rotateMap = (bearingDeg) =>
    actAndFlush(() => {
      getMapProps().onUserPan()
      getMapProps().onBearingChange(bearingDeg)
    })

  it('turns a rotated map to north with the compass', async () => {
    await renderNavigator()
    const resetNorth = jest.fn()
    getMapProps().handleRef.current = { resetNorth }
    await rotateMap(40)

    await pressButton('Turn the map to north')

    expect(resetNorth).toHaveBeenCalledTimes(1)
  })

  it.each([0, 359.8])('hides the compass at a bearing of %d°', async (bearingDeg) => {
    await renderNavigator()

    await rotateMap(bearingDeg)

    expect(screen.queryByRole('button', { name: 'Turn the map to north' })).toBeNull()
  })

  it('opens the route to a pressed marker', async () => {
    const { fakes } = await renderNavigator()
    await sendFix(fakes)
    await pressButton('Fuel')
    const { data, onPressFeature } = getMapProps().overlays.find(({ sourceId }) => sourceId === 'markers')

    await actAndFlush(() => onPressFeature(data.features[1]))

    expect(navigationRef.getCurrentRoute().params.destination.label).toBe('Wissol')
  })

  it('marks a point in the picker with a tap', async () => {
    await renderNavigator()
    await openScreen('PointPicker', { target: { role: 'destination' } })

    await actAndFlush(() => getMapProps().onPress(GORI.coordinate))
    await pressButton('Choose this point')

    expect(navigationRef.getCurrentRoute().params.destination.coordinate).toEqual(GORI.coordinate)
  })
})

describe('saved places', () => {
  const openSavedPlace = async () => {
    const context = await renderNavigator()
    await actAndFlush(() => context.stores.places.getState().savePlace({ ...GORI, kind: 'custom' }))
    await pressButton('Edit')
    await pressButton(/^Gori/)
    return context
  }

  it('sets work from a search result', async () => {
    const { stores } = await renderNavigator()

    await pressButton(/^Work/)
    await typeText('Address or place', 'nari')
    await pressButton(/^Narikala/)
    await pressButton('Save place')

    expect(stores.places.getState().places).toMatchObject([{ kind: 'work', detail: 'Narikala, Tbilisi' }])
  })

  it('keeps a typed name while the address is changed', async () => {
    const { stores } = await openSavedPlace()

    await typeText('Name', 'Aunt')
    await pressButton(/^Address/)
    await typeText('Address or place', 'bat')
    await pressButton(/^Batumi/)
    await pressButton('Save place')

    expect(stores.places.getState().places).toMatchObject([{ label: 'Aunt', detail: 'Batumi' }])
  })

  it('deletes a place after confirmation', async () => {
    const { stores } = await openSavedPlace()

    await pressButton('Delete place')
    await pressButton('Delete')

    expect(stores.places.getState().places).toEqual([])
  })
})

describe('route preview', () => {
  it('routes from a chosen start without a position', async () => {
    const { fakes } = await renderNavigator({ permission: 'denied' })
    await openScreen('RoutePreview', { destination: GORI })

    await pressButton('Choose a start')
    await typeText('Where from?', 'bat')
    await pressButton(/^Batumi/)

    expect(screen.getByText(/typical traffic/)).toBeOnTheScreen()
    expect(fakes.router.requests.at(-1).origin).toEqual({ lat: 41.6509, lon: 41.636 })
  })

  it('refuses an occupied destination without a position', async () => {
    const { fakes } = await renderNavigator({ permission: 'denied' })
    fakes.router.queueResult({ status: 'noRoute', reason: 'occupiedTerritory', endpoint: 'origin' })

    await openScreen('RoutePreview', { destination: GORI })

    expect(screen.getByText(/This place is beyond the occupation line/)).toBeOnTheScreen()
  })

  it.each([
    [{ warnings: [{ type: 'nearOccupationLine' }] }, /within 1 km of the occupation line/],
    [{ warnings: [{ type: 'unpaved', lengthM: 12_000 }] }, /12\skm of unpaved road/],
    [{}, /The road ends 2.2\skm from the destination/],
  ])('warns of a route with %j', async (fields, expectedText) => {
    const { fakes } = await renderNavigator()
    await openScreen('RoutePreview', { destination: GORI })
    fakes.router.queueResult({
      status: 'found',
      route: createFakeRoute([POSITION, { lat: 41.96, lon: 44.11 }], fields),
    })

    await sendFix(fakes)

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })

  it('does not route again for GPS noise', async () => {
    const { fakes } = await renderNavigator()
    await openScreen('RoutePreview', { destination: GORI })
    await sendFix(fakes)

    await sendFix(fakes, { ...POSITION, lat: POSITION.lat + 0.0001 })

    expect(fakes.router.requests.at(-1).origin).toEqual(POSITION)
  })
})

describe('shared links', () => {
  it('opens the share that started the app', async () => {
    const fakes = createFakes()
    await installMapPack(fakes)
    fakes.shareTarget.shareText('Fort\ngeo:41.98,44.11')

    await renderApp({ fakes })

    expect(await screen.findByRole('heading', { name: 'Fort' })).toBeOnTheScreen()
  })

  it('opens a geo: link', async () => {
    const { fakes } = await renderNavigator()

    await actAndFlush(() => fakes.incomingLinks.openUrl('geo:0,0?q=42.2679,42.6946(Hotel Rioni)'))

    expect(await screen.findByRole('heading', { name: 'Hotel Rioni' })).toBeOnTheScreen()
  })

  it('keeps a link until the map is installed', async () => {
    const { fakes, stores } = await renderApp()
    await shareText(fakes, 'Fort\ngeo:41.98,44.11')

    await installMapPack(fakes)
    const installation = { manifest: createMapBuild().manifest, hasStreetNames: true }
    await actAndFlush(() => stores.mapPack.getState().replaceInstallation(installation))

    expect(await screen.findByRole('heading', { name: 'Fort' })).toBeOnTheScreen()
  })

  it('expands a short link when online', async () => {
    const { fakes } = await renderNavigator()
    fakes.fetchRedirect.mockResolvedValue('https://maps.google.com/?q=41.98,44.11')

    await shareText(fakes, SHORT_LINK)

    expect(await screen.findByRole('heading', { name: 'Kostava Street 12' })).toBeOnTheScreen()
  })

  it('searches for the shared name when the short link times out', async () => {
    const { fakes } = await renderNavigator()
    fakes.fetchRedirect.mockRejectedValue(new Error('Aborted'))

    await shareText(fakes, `Narikala\n${SHORT_LINK}`)

    expect(await screen.findByRole('button', { name: /^Narikala/ })).toBeOnTheScreen()
  })

  it('completes a short plus code with the town from the map', async () => {
    const { fakes } = await renderNavigator()

    await shareText(fakes, 'MRQ5+4C Tbilisi, Georgia')

    expect(navigationRef.getCurrentRoute().params.destination.coordinate.lat).toBeCloseTo(41.6878, 3)
  })

  it('passes the URL of the iOS share extension to the share target', async () => {
    const { fakes } = await renderApp()
    const url = 'carvalue://dataUrl=carvalueShareKey?nonce=1B-2C#weburl'

    await actAndFlush(() => fakes.incomingLinks.openUrl(url))

    expect(fakes.shareTarget.loadExtensionShare).toHaveBeenCalledWith(url)
  })
})
