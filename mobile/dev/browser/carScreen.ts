import type { CarScreenDependencies } from '@/runtime/features/carScreen'
import { simulatedCarDisplay } from '../standIns/simulatedCarDisplay'

export const createBrowserCarScreenDependencies = (): CarScreenDependencies => ({ carDisplay: simulatedCarDisplay })
