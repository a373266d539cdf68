import type { CarScreenDependencies } from '../features/carScreen'

export const createCarScreenDependencies = (): CarScreenDependencies => ({})
