import { screen } from '@testing-library/react-native'
import { installNativeModules } from './installNativeModules'
import { renderRootComponent } from './renderRootComponent'

installNativeModules()
require('@/dev/index')

describe('mobile/dev/index.ts on a phone', () => {
  it('shows Home without any API of a browser', async () => {
    await renderRootComponent()

    expect(screen.getByRole('heading', { name: 'My car' })).toBeOnTheScreen()
  })
})
