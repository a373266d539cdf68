import type { CarDisplay } from '@/carScreen/CarDisplay'
import { serveCarScreen } from '@/carScreen/serveCarScreen'
import { createCarScreenStore, type CarScreenStore } from '@/stores/carScreenStore'
import type { Feature } from '../Feature'

export interface CarScreenDependencies {
  carDisplay: CarDisplay
}

export interface CarScreenStores {
  carScreen: CarScreenStore
}

export const carScreenFeature: Feature<CarScreenStores> = {
  createStores: (dependencies) => ({ carScreen: createCarScreenStore(dependencies) }),

  loadStores: ({ carScreen }) => carScreen.getState().loadSignsNotice(),

  registerHeadlessTasks: serveCarScreen,
}
