import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking'
import { deviceIncomingLinks } from '@/adapters/links/deviceIncomingLinks'

jest.mock('expo-linking', () => ({ addEventListener: jest.fn(), clearInitialURL: jest.fn(), getLinkingURL: jest.fn() }))

describe('an incoming URL', () => {
  it('is reported while the app runs', () => {
    const listener = jest.fn()
    deviceIncomingLinks.subscribeToUrls(listener)

    addEventListener.mock.lastCall[1]({ url: 'carvalue://garage' })

    expect(listener.mock.calls).toEqual([['carvalue://garage']])
  })

  it('that started the app is reported only to the first subscription', () => {
    getLinkingURL.mockReturnValue('carvalue://calendar')
    clearInitialURL.mockImplementation(() => getLinkingURL.mockReturnValue(null))
    const listener = jest.fn()

    deviceIncomingLinks.subscribeToUrls(listener)
    deviceIncomingLinks.subscribeToUrls(listener)

    expect(listener.mock.calls).toEqual([['carvalue://calendar']])
  })
})
