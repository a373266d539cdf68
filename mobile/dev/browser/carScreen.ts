import type { CarScreenDependencies } from '@/runtime/features/carScreen'

export const createBrowserCarScreenDependencies = (): CarScreenDependencies => ({})
