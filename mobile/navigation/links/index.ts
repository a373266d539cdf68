import type { Runtime } from '@/runtime/createRuntime'
import { deadlinesLinks } from './deadlinesLinks'
import { destinationsLinks } from './destinationsLinks'
import { garageLinks } from './garageLinks'
import { noticesLinks } from './noticesLinks'

const DEEP_LINKS = [...garageLinks, ...deadlinesLinks, ...noticesLinks, ...destinationsLinks]

/** Opens the screen of the first link that matches `url`. An unknown `url` leaves the app where it is. */
export const openDeepLink = (url: string, runtime: Runtime): void => {
  for (const { pattern, openScreen } of DEEP_LINKS) {
    const match = pattern.exec(url)
    if (match) {
      openScreen(match, runtime)
      return
    }
  }
}
