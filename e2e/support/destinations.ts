import type { AppDriver } from './AppDriver'
import { installMapPack } from './mapPack'

/** Starts the app at Freedom Square with the map installed, on the Navigator tab. */
export const openNavigator = async (app: AppDriver, { locationPermission = 'granted', hasStreetNames = true } = {}) => {
  await app.startApp({ controls: { permissions: { location: locationPermission } } })
  await installMapPack(app, { hasStreetNames })
  await app.openTab('Navigator')
}

export const searchFor = async (app: AppDriver, query: string) => {
  await app.pressButton('Where to?')
  await app.page.getByRole('searchbox').fill(query)
}
