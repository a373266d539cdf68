import { registerRootComponent } from 'expo'
import { createElement } from 'react'
import { Platform } from 'react-native'
import { createRuntime, registerHeadlessTasks } from '@/runtime/createRuntime'
import type { AppDependencies } from '@/runtime/dependencies'
import { holdSplashScreen } from '@/runtime/holdSplashScreen'
import DevApp from './DevApp'
import { startDriveSimulator } from './standIns/driveSimulator'
import { withDevControls } from './standIns/withDevControls'
import { exposeTestHandle } from './testHandle'

// Required conditionally, because the phone's adapters call native code when they are imported.
const dependencies: AppDependencies =
  Platform.OS === 'web'
    ? require('./browser').createBrowserDependencies()
    : require('./phone').createPhoneDependencies()

const runtime = createRuntime(withDevControls(dependencies))
registerHeadlessTasks(runtime)
startDriveSimulator(runtime)
exposeTestHandle(runtime)

holdSplashScreen()
registerRootComponent(() => createElement(DevApp, { runtime }))
