import { connectAutoPlay, invokeCallback } from './autoPlaySession'
import { hybridObjects } from './nitroMock'

jest.mock('react-native-nitro-modules', () => jest.requireActual('./nitroMock'))

const { AutoPlay, MapTemplate, SearchTemplate } = hybridObjects

const getSearch = () => SearchTemplate.createSearchTemplate.mock.lastCall[0]

const showMapFromCar = () => invokeCallback(MapTemplate.createMapTemplate.mock.lastCall[0].onDidAppear)

const openSearch = async () => {
  const app = await connectAutoPlay()
  await invokeCallback(AutoPlay.setTemplateHeaderActions.mock.lastCall[1].find(({ image }) => image).onPress)
  return app
}

beforeEach(() => jest.clearAllMocks())

describe('the search of autoPlayDisplay', () => {
  it('updates the results without pushing the template again', async () => {
    await openSearch()

    await invokeCallback(getSearch().onSearchTextChanged, 'bat')

    expect(SearchTemplate.updateSearchResults.mock.lastCall[1].items).toMatchObject([{ title: { text: 'Batumi' } }])
    expect(AutoPlay.pushTemplate).toHaveBeenCalledTimes(1)
  })

  it('answers a keystroke that leaves the results unchanged, since CarPlay waits for each answer', async () => {
    await openSearch()

    await invokeCallback(getSearch().onSearchTextChanged, 'bat')
    await invokeCallback(getSearch().onSearchTextChanged, 'batu')

    expect(SearchTemplate.updateSearchResults).toHaveBeenCalledTimes(2)
  })

  it('closes when CarPlay’s own Cancel button reveals the map', async () => {
    const { stores } = await openSearch()
    await invokeCallback(getSearch().onDidAppear)

    await showMapFromCar()

    expect(stores.carScreen.getState().step.name).toBe('map')
  })

  it('stays open when the map appears between the previous page and the search', async () => {
    const { stores } = await openSearch()

    await showMapFromCar()

    expect(stores.carScreen.getState().step.name).toBe('search')
  })
})
