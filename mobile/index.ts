import { registerRootComponent } from 'expo'
import { createElement } from 'react'
import { createStoreBilling } from '@/adapters/billing/createStoreBilling'
import App from '@/App'
import { getApiUrl } from '@/config/env.config'
import { createRuntime, registerHeadlessTasks } from '@/runtime/createRuntime'
import { createDeviceDependencies } from '@/runtime/deviceDependencies'
import { holdSplashScreen } from '@/runtime/holdSplashScreen'

const runtime = createRuntime(createDeviceDependencies(getApiUrl(), createStoreBilling()))
registerHeadlessTasks(runtime)

holdSplashScreen()
registerRootComponent(() => createElement(App, { runtime }))
