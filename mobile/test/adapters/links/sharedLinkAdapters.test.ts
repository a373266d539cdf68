import { fetch } from 'expo/fetch'
import { ShareIntentModule } from 'expo-share-intent'
import { Platform } from 'react-native'
import { deviceShareTarget } from '@/adapters/links/deviceShareTarget'
import { fetchRedirect } from '@/adapters/links/fetchRedirect'

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }))
jest.mock('expo-share-intent', () => ({
  parseShareIntent: jest.requireActual('expo-share-intent').parseShareIntent,
  getShareExtensionKey: () => 'carvalueShareKey',
  ShareIntentModule: { addListener: jest.fn(), getShareIntent: jest.fn(), clearShareIntent: jest.fn() },
}))

afterEach(() => {
  jest.clearAllMocks()
  jest.useRealTimers()
})

describe('deviceShareTarget', () => {
  const receiveShare = (value) => {
    const listener = jest.fn()
    deviceShareTarget.subscribeToShares(listener)
    const [, handleChange] = ShareIntentModule.addListener.mock.calls.find(([event]) => event === 'onChange')
    handleChange({ value })
    return listener
  }

  it('delivers the text of an Android share', () => {
    expect(receiveShare({ text: 'Fort', type: 'text' })).toHaveBeenCalledWith('Fort')
  })

  it('delivers the URL of an iOS share', () => {
    const json = JSON.stringify({ weburls: [{ url: 'https://maps.apple/p/abc', meta: '{}' }], type: 'weburl' })

    expect(receiveShare(json)).toHaveBeenCalledWith('https://maps.apple/p/abc')
  })

  it('clears a delivered share', () => {
    receiveShare({ text: 'Fort' })

    expect(ShareIntentModule.clearShareIntent).toHaveBeenCalledWith('carvalueShareKey')
  })

  it('requests the share that started the app on Android', () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android')

    deviceShareTarget.subscribeToShares(jest.fn())
    platform.restore()

    expect(ShareIntentModule.getShareIntent).toHaveBeenCalledTimes(1)
  })
})

describe('fetchRedirect', () => {
  it('returns the Location header without following it', async () => {
    fetch.mockImplementation(async (_url, { redirect }) => ({
      headers: new Map(redirect === 'manual' ? [['location', '/maps']] : []),
    }))

    expect(await fetchRedirect('https://maps.app.goo.gl/abc')).toBe('/maps')
  })

  it('rejects after 8 s without an answer', async () => {
    jest.useFakeTimers()
    fetch.mockImplementation(
      (_url, { signal }) =>
        new Promise((_, reject) => signal.addEventListener('abort', () => reject(new Error('Aborted')))),
    )

    const request = fetchRedirect('https://maps.app.goo.gl/abc')
    jest.advanceTimersByTime(8000)

    await expect(request).rejects.toThrow('Aborted')
  })
})
