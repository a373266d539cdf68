import { StatusBar } from 'expo-status-bar'
import { useMemo, type ReactElement } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { PaperProvider } from 'react-native-paper'
import ErrorBoundary from '@/components/states/ErrorBoundary'
import FatalErrorScreen from '@/components/states/FatalErrorScreen'
import ToastHost from '@/components/ToastHost'
import { createNavigationTheme, createPaperTheme } from '@/config/libraryThemes.config'
import { RuntimeContext } from '@/context/RuntimeContext'
import { useColors, useIsDarkMode } from '@/hooks/useColors'
import { useStartup } from '@/hooks/useStartup'
import RootNavigator from '@/navigation/RootNavigator'
import type { Runtime } from '@/runtime/createRuntime'

interface AppProps {
  runtime: Runtime
}

const App = ({ runtime }: AppProps): ReactElement => {
  const colors = useColors()
  const isDarkMode = useIsDarkMode()
  const paperTheme = useMemo(() => createPaperTheme(colors, isDarkMode), [colors, isDarkMode])
  const navigationTheme = useMemo(() => createNavigationTheme(colors, isDarkMode), [colors, isDarkMode])
  const { status, startRuntime } = useStartup(runtime)

  return (
    <RuntimeContext value={runtime}>
      <GestureHandlerRootView>
        <KeyboardProvider>
          <PaperProvider theme={paperTheme}>
            <StatusBar style="light" />
            {status === 'failed' && <FatalErrorScreen cause="startupFailed" onRetry={startRuntime} />}
            {status === 'ready' && (
              <ErrorBoundary>
                <RootNavigator theme={navigationTheme} />
              </ErrorBoundary>
            )}
            <ToastHost />
          </PaperProvider>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </RuntimeContext>
  )
}

export default App
