import { act, fireEvent, render, screen } from '@testing-library/react-native'
import App from '@/App'
import { navigationRef } from '@/navigation/RootStack'
import { flushPromises, startRuntime } from './startRuntime'

/** Runs `action`, then lets the app finish the work that it started. */
export const actAndFlush = (action) =>
  act(async () => {
    await action()
    await flushPromises()
  })

export const openScreen = (name, params?) => actAndFlush(() => navigationRef.navigate(name, params))

export const pressButton = (name) => actAndFlush(() => void fireEvent.press(screen.getByRole('button', { name })))

export const selectOption = (name) => actAndFlush(() => void fireEvent.press(screen.getByRole('radio', { name })))

export const typeText = (label, text) =>
  actAndFlush(() => fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text))

/** Renders the whole app on fakes. It takes the options of `startRuntime`. */
export const renderApp = async (options?) => {
  const context = await startRuntime(options)
  render(<App runtime={context.runtime} />)
  await act(flushPromises)
  return context
}
