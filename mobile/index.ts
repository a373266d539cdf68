import { registerRootComponent } from 'expo'
import { createElement } from 'react'
import { createStoreBilling } from '@/adapters/billing/createStoreBilling'
import App from '@/App'
import { getApiUrl } from '@/config/env.config'
import { createRuntime, registerHeadlessTasks } from '@/runtime/createRuntime'
import { createDeviceDependencies } from '@/runtime/deviceDependencies'

const runtime = createRuntime(createDeviceDependencies(getApiUrl(), createStoreBilling()))
registerHeadlessTasks(runtime)

registerRootComponent(() => createElement(App, { runtime }))
