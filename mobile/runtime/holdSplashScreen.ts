import * as SplashScreen from 'expo-splash-screen'
import { runInBackground } from '@/utils/logError'

/** Keeps the splash screen until `useStartup` hides it. An entry point calls this, since a component would be too late. */
export const holdSplashScreen = (): void =>
  runInBackground('Holding the splash screen', SplashScreen.preventAutoHideAsync())
