import { fireEvent, screen } from '@testing-library/react-native'
import { MapPackError } from '@/domain/mapPack/MapPackError'
import { createFakes } from '../fakes'
import { addGzipCopies, createMapBuild, installMapPack, publishMapPack } from '../fakes/mapPack'
import { actAndFlush, openScreen, pressButton, renderApp } from '../support/renderApp'

const BUILD = createMapBuild({
  buildId: 'build-2',
  base: { 'routing.bin': Buffer.alloc(1_450_000) },
  streetNames: { 'road-names.bin': Buffer.alloc(500_000) },
})

const openMapScreen = async (screenName, { isInstalled = false, build = BUILD } = {}) => {
  const fakes = createFakes()
  publishMapPack(fakes, build)
  if (isInstalled) {
    await installMapPack(fakes)
  }
  const context = await renderApp({ fakes })
  await openScreen(screenName)
  return context
}

describe('download screen', () => {
  it('shows the size of both packs and the free space', async () => {
    await openMapScreen('MapDownload')

    expect(screen.getByText('Download 2.0 MB')).toBeOnTheScreen()
    expect(screen.getByText('12.4 GB')).toBeOnTheScreen()
  })

  it('offers a compressed map at the size that is downloaded', async () => {
    await openMapScreen('MapDownload', { build: addGzipCopies(BUILD) })

    expect(screen.getByText('Download 0.2 MB')).toBeOnTheScreen()
  })

  it('downloads the base pack alone when street names are switched off', async () => {
    const { stores } = await openMapScreen('MapDownload')
    fireEvent(screen.getByLabelText('Street names'), 'valueChange', false)

    await pressButton('Download 1.5 MB')

    expect(screen.getByText('Ready to use offline')).toBeOnTheScreen()
    expect(stores.mapPack.getState().hasStreetNames).toBe(false)
  })

  it('keeps the screen on while the download runs', async () => {
    const { fakes } = await openMapScreen('MapDownload')
    fakes.mapPackTransfer.fetchChunk.mockReturnValue(new Promise(() => undefined))

    await pressButton('Download 2.0 MB')

    expect(fakes.keepScreenAwake).toHaveBeenCalledTimes(1)
  })

  it('says how much space to free', async () => {
    const { fakes } = await openMapScreen('MapDownload')
    fakes.mapPackFiles.getFreeBytes.mockResolvedValue(10_000_000)

    await pressButton('Download 2.0 MB')

    expect(screen.getByText(/Free up 12 MB/)).toBeOnTheScreen()
  })

  it('asks for an app update when the published format is newer', async () => {
    await openMapScreen('MapDownload', { build: createMapBuild({ formatVersion: 99 }) })

    expect(screen.getByText('Update the app')).toBeOnTheScreen()
  })

  it('says that the map is unavailable when the server has none', async () => {
    const { fakes } = await renderApp()
    fakes.server.setHandler('GET /map-packs/manifest.json', () => ({ status: 404 }))

    await openScreen('MapDownload')

    expect(screen.getByText('The map is not available yet')).toBeOnTheScreen()
  })

  it('is reached from the Navigator when the map is damaged', async () => {
    const { stores } = await openMapScreen('Tabs', { isInstalled: true })
    await openScreen('Tabs', { screen: 'Map' })
    await actAndFlush(() => stores.mapPack.getState().reportFailure(new MapPackError('corrupt', 'Invalid section')))

    await pressButton('Download again')

    expect(screen.getByText('Download 2.0 MB')).toBeOnTheScreen()
  })
})

describe('Settings', () => {
  it('leads to an available update', async () => {
    const { stores } = await openMapScreen('Settings', { isInstalled: true })

    await pressButton(/Update available/)
    await pressButton('Update 2.0 MB')

    expect(stores.mapPack.getState().installed.manifest.buildId).toBe('build-2')
  })

  it('removes the map after a confirmation', async () => {
    const { fakes } = await openMapScreen('Settings', { isInstalled: true })

    await pressButton('Delete map')
    await pressButton('Delete')

    expect(screen.getByText('Not downloaded', { includeHiddenElements: true })).toBeOnTheScreen()
    expect(fakes.mapPackFiles.contents.size).toBe(0)
  })
})
