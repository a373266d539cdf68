import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { PaperProvider } from 'react-native-paper'
import App from '@/App'
import { RuntimeContext } from '@/context/RuntimeContext'
import { navigationRef } from '@/navigation/RootStack'
import { setUpRendering } from './setUpRendering'
import { flushPromises, startRuntime } from './startRuntime'

setUpRendering()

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

/** Renders one component inside the app's providers. */
export const renderComponent = async (element) => {
  const { runtime } = await startRuntime()
  render(
    <RuntimeContext value={runtime}>
      <GestureHandlerRootView>
        <PaperProvider>{element}</PaperProvider>
      </GestureHandlerRootView>
    </RuntimeContext>,
  )
  await act(flushPromises)
}
