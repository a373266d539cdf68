import { registerRootComponent } from 'expo'
import { createElement } from 'react'
import { createStoreBilling } from '@/adapters/billing/createStoreBilling'
import App from '@/App'
import { getApiUrl } from '@/config/env.config'
import { createRuntime } from '@/runtime/createRuntime'
import { createDeviceDependencies } from '@/runtime/deviceDependencies'

const runtime = createRuntime(createDeviceDependencies(getApiUrl(), createStoreBilling()))

registerRootComponent(() => createElement(App, { runtime }))
