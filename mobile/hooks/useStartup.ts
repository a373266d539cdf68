import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import { useFonts } from 'expo-font'
import * as SplashScreen from 'expo-splash-screen'
import { useCallback, useEffect, useState } from 'react'
import { FONTS } from '@/config/theme.config'
import type { Runtime } from '@/runtime/createRuntime'
import { logError } from '@/utils/logError'

type StartupStatus = 'loading' | 'ready' | 'failed'

const FONT_SOURCES = {
  [FONTS.regular]: require('../assets/fonts/FiraGO-Regular.ttf'),
  [FONTS.medium]: require('../assets/fonts/FiraGO-Medium.ttf'),
  [FONTS.semiBold]: require('../assets/fonts/FiraGO-SemiBold.ttf'),
  ...MaterialCommunityIcons.font,
}

/** Loads the fonts and the stored data, then hides the splash screen. */
export const useStartup = (runtime: Runtime): { status: StartupStatus; startRuntime: () => void } => {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES)
  const [runtimeStatus, setRuntimeStatus] = useState<StartupStatus>('loading')
  const status = areFontsLoaded || fontError ? runtimeStatus : 'loading'

  const startRuntime = useCallback(() => {
    runtime.ensureStarted().then(
      () => setRuntimeStatus('ready'),
      (error: unknown) => {
        logError('Starting the runtime', error)
        setRuntimeStatus('failed')
      },
    )
  }, [runtime])

  useEffect(startRuntime, [startRuntime])

  useEffect(() => {
    if (status !== 'loading') {
      SplashScreen.hide()
    }
  }, [status])

  return { status, startRuntime }
}
