export { createTroubleCodesDependencies as createBrowserTroubleCodesDependencies } from '@/runtime/deviceDependencies/troubleCodes'
