// Importing the library calls native code, so only the device dependencies import this directory.
import { AutoPlayModules, HybridAutoPlay } from '@iternio/react-native-auto-play'
import { cacheSuccess } from '@/utils/cacheSuccess'
import { createSerialQueue } from '@/utils/createSerialQueue'
import type { CarDisplay } from '../CarDisplay'
import { createChangeDetector } from './createChangeDetector'
import { createGuidancePresenter } from './createGuidancePresenter'
import { createMapTemplate } from './createMapTemplate'
import { createPagePresenter } from './createPagePresenter'
import { registerIconFont } from './images'
import { toHeaderActions } from './templates'

export const autoPlayDisplay: CarDisplay = {
  subscribeToConnection: (listener) => {
    const subscriptions = [
      // The event is queued, and the car can be gone by the time it arrives.
      HybridAutoPlay.addListener('didConnect', () => listener(HybridAutoPlay.isConnected())),
      HybridAutoPlay.addListener('didDisconnect', () => listener(false)),
    ]
    return () => subscriptions.forEach((unsubscribe) => unsubscribe())
  },

  openSession: (runtime, sendCommand) => {
    registerIconFont()
    const mapTemplate = createMapTemplate(runtime, sendCommand, () => pagePresenter.handleMapAppear())
    const ensureRootTemplate = cacheSuccess(() => mapTemplate.setRootTemplate())
    const guidancePresenter = createGuidancePresenter(mapTemplate)
    const pagePresenter = createPagePresenter(mapTemplate, guidancePresenter, sendCommand)
    const enqueuePage = createSerialQueue()
    const shownToolbar = createChangeDetector()
    let isOpen = true

    const subscriptions = [
      HybridAutoPlay.addListenerRenderState(AutoPlayModules.AutoPlayRoot, (state) =>
        sendCommand({ type: 'setVisible', isVisible: state !== 'didDisappear' }),
      ),
      HybridAutoPlay.addListenerVoiceInput((coordinate, query) =>
        sendCommand({ type: 'findDestination', coordinate: coordinate ?? null, query: query ?? '' }),
      ),
    ]

    return {
      showView: async ({ toolbar, guidance, page }) => {
        await ensureRootTemplate()
        if (!isOpen) {
          return
        }
        // Outside the queue, so that a slow page transition never delays a manoeuvre.
        guidancePresenter.showGuidance(guidance)
        await Promise.all([
          shownToolbar.hasChanged(toolbar) && mapTemplate.setHeaderActions(toHeaderActions(toolbar, sendCommand)),
          enqueuePage(async () => isOpen && pagePresenter.showPage(page)),
        ])
      },

      closeSession: () => {
        isOpen = false
        subscriptions.forEach((unsubscribe) => unsubscribe())
      },
    }
  },
}
