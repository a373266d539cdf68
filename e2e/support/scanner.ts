import type { AppDriver } from './AppDriver'

/** Starts as a subscriber on the Scanner tab. `controls` selects the simulated car and link. */
export const openScanner = async (app: AppDriver, controls: object = {}) => {
  await app.startApp({ subscription: 'active', vehicleCount: 2, controls: { scanner: { latencyMs: 0, ...controls } } })
  await app.openTab('Scanner')
}

/** Starts from `entryButton` on the Scanner tab. */
export const connectByWifi = async (app: AppDriver, entryButton = 'Scan a car') => {
  await app.pressButton(entryButton)
  await app.selectOption('Wi-Fi')
  await app.pressButton(/^Connect$/)
}
