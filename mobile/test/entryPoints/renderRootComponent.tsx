import { act, render, screen } from '@testing-library/react-native'
import { AppRegistry } from 'react-native'
import { flushPromises } from '../support/startRuntime'

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent')

// The real clock ticks for as long as the process runs.
const startInterval = jest.spyOn(globalThis, 'setInterval')
afterAll(() => startInterval.mock.results.forEach(({ value }) => clearInterval(value)))

/** Renders the component that an entry point has registered, and waits for the end of startup. */
export const renderRootComponent = async () => {
  const [, getRootComponent] = registerComponent.mock.calls.findLast(([name]) => name === 'main')
  const RootComponent = getRootComponent()
  render(<RootComponent />)
  await screen.findAllByRole('tab', {}, { timeout: 20_000 })
  await act(flushPromises)
}
