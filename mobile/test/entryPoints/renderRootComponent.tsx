import { act, render, screen } from '@testing-library/react-native'
import { AppRegistry } from 'react-native'
import { setUpRendering } from '../support/setUpRendering'
import { flushPromises } from '../support/startRuntime'

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent')

setUpRendering()

/** Renders the component that an entry point has registered, and waits for the end of startup. */
export const renderRootComponent = async () => {
  const [, getRootComponent] = registerComponent.mock.calls.findLast(([name]) => name === 'main')
  const RootComponent = getRootComponent()
  render(<RootComponent />)
  await screen.findAllByRole('tab', {}, { timeout: 20_000 })
  await act(flushPromises)
}
