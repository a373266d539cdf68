import { screen } from '@testing-library/react-native'
import { installNativeModules } from './installNativeModules'
import { renderRootComponent } from './renderRootComponent'

process.env.EXPO_PUBLIC_API_URL = 'https://localhost'
installNativeModules()
require('@/index')

describe('mobile/index.ts with only native modules mocked', () => {
  it('shows Home', async () => {
    await renderRootComponent()

    expect(screen.getByRole('heading', { name: 'My car' })).toBeOnTheScreen()
  })

  it('logs no failure of an adapter', async () => {
    await renderRootComponent()

    expect(console.warn).not.toHaveBeenCalledWith(expect.stringMatching(/ failed$/), expect.anything())
  })
})
