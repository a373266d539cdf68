import { createFakes } from '../fakes'
import { startRuntime } from '../support/startRuntime'

describe('settings store', () => {
  it.each([
    [['ka', 'en'], 'ka'],
    [['hy', 'ru'], 'ru'],
    [['de'], 'en'],
  ])('starts a phone set to %j in %s', async (deviceLanguageCodes, expected) => {
    const { stores } = await startRuntime({ fakes: { ...createFakes(), deviceLanguageCodes } })

    expect(stores.settings.getState().language).toBe(expected)
  })

  it('stores two changes that are made at once', async () => {
    const { stores, fakes } = await startRuntime()
    const { updateSettings } = stores.settings.getState()

    await Promise.all([updateSettings({ language: 'ru' }), updateSettings({ mileageUnit: 'mi' })])

    expect((await startRuntime({ fakes })).stores.settings.getState()).toMatchObject({
      language: 'ru',
      mileageUnit: 'mi',
    })
  })

  it('uses the defaults when the stored text is damaged', async () => {
    const fakes = createFakes()
    await fakes.preferenceStorage.setItem('settings', '{"langu')

    const { stores } = await startRuntime({ fakes })

    expect(stores.settings.getState().language).toBe('en')
  })
})
