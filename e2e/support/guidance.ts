import type { DrivingRoute } from '../../mobile/domain/routing/DrivingRoute'
import type { AppDriver, StartOptions } from './AppDriver'
import { NOW } from './clock'
import { installMapPack } from './mapPack'

const BATUMI = { label: 'Batumi', detail: 'Europe Square', coordinate: { lat: 41.6509, lon: 41.636 } }

export const STEPANTSMINDA = {
  label: 'Stepantsminda',
  detail: 'Kazbegi Municipality',
  coordinate: { lat: 42.6575, lon: 44.6414 },
}

/** Previews the route from Freedom Square to `destination` and presses Start. The simulated car stands still. */
export const pressStart = async (
  app: AppDriver,
  subscription: StartOptions['subscription'] = 'active',
  permissions = {},
  destination = BATUMI,
) => {
  await app.startApp({
    now: NOW,
    subscription,
    controls: { permissions: { location: 'granted', ...permissions }, location: { speedFactor: 0 } },
  })
  await installMapPack(app)
  await app.openScreen('RoutePreview', { destination })
  await app.pressButton(/^Start$/)
}

/** Returns the route, once guidance has it. */
export const readRoute = async (app: AppDriver): Promise<DrivingRoute> => {
  await app.getButton('Mute voice').waitFor()
  return JSON.parse(
    await app.page.evaluate(() => JSON.stringify(testHandle.runtime.stores.trip.getState().guidance.route)),
  )
}

export const startGuidance = async (app: AppDriver, permissions = {}, destination = BATUMI) => {
  await pressStart(app, 'active', permissions, destination)
  await app.pressButton('Continue')
  return readRoute(app)
}

/** Drives to `distanceM` along the route and stops the simulated time there. */
export const driveTo = async (app: AppDriver, distanceM: number) => {
  await app.setControls('location', { speedFactor: 1000, pauseAtM: distanceM })
  // In a tunnel the position is an estimate, which can fall a little short.
  await app.page.waitForFunction(
    (minM) => testHandle.runtime.stores.trip.getState().guidance.distanceM >= minM,
    distanceM - 50,
  )
}

export const readSentences = async (app: AppDriver): Promise<string[][]> =>
  (await app.readControls('voice')).sentences.map(({ clipIds }) => clipIds)
