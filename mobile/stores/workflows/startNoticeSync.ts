import type { Runtime } from '@/runtime/createRuntime'
import { runInBackground } from '@/utils/logError'
import { subscribeToResume } from '../deviceStore'
import type { QrCardState } from '../qrCardStore'
import { isFailureStatus } from '../requestStatus'
import { pollNotices } from './pollNotices'
import { syncNotices } from './syncNotices'

const hasActiveCard = ({ cards }: QrCardState): boolean => cards.some(({ status }) => status === 'active')

/**
 * Syncs now, on each return to the foreground and on reconnecting. While a card is active, it also holds a long poll
 * for as long as the system lets the app run, and keeps the periodic task scheduled for when it does not.
 */
export const startNoticeSync = (runtime: Runtime): void => {
  const { device, qrCards } = runtime.stores
  let pollController = new AbortController()

  const syncCards = (): void => void qrCards.getState().syncCards()

  // A connection from before a suspension or a network change can be dead without an error, so it is never reused.
  const restartDelivery = (): void => {
    const isReceiving = hasActiveCard(qrCards.getState())
    pollController.abort()
    pollController = new AbortController()
    void (isReceiving ? pollNotices(runtime, pollController.signal) : syncNotices(runtime))
    runInBackground('Scheduling the notice task', runtime.dependencies.noticeTask.setScheduled(isReceiving))
  }

  syncCards()
  restartDelivery()
  subscribeToResume(device, () => {
    syncCards()
    restartDelivery()
  })
  qrCards.subscribe((state, previous) => {
    if (hasActiveCard(state) !== hasActiveCard(previous)) {
      restartDelivery()
    }
  })
  // The server can be unreachable while the phone stays online, and a deleted vehicle's card must not stay active.
  runtime.dependencies.clock.subscribeToTicks(() => {
    if (isFailureStatus(qrCards.getState().syncStatus)) {
      syncCards()
    }
  })
}
