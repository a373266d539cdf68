import { autoPlayDisplay } from '@/carScreen/autoPlay/autoPlayDisplay'
import type { CarScreenDependencies } from '../features/carScreen'

export const createCarScreenDependencies = (): CarScreenDependencies => ({ carDisplay: autoPlayDisplay })
