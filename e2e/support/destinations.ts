import type { AppDriver } from './AppDriver'
import { NOW } from './clock'
import { getMap, installMapPack, waitForMap } from './mapPack'

/** Starts the app at Freedom Square with the map installed, on the Navigator tab. */
export const openNavigator = async (app: AppDriver, { locationPermission = 'granted', hasStreetNames = true } = {}) => {
  await app.startApp({ now: NOW, controls: { permissions: { location: locationPermission } } })
  await installMapPack(app, { hasStreetNames })
  await app.openTab('Navigator')
}

export const searchFor = async (app: AppDriver, query: string) => {
  await app.pressButton('Where to?')
  await app.page.getByRole('searchbox').fill(query)
}

/** Holds the pointer on the map until the marked point's panel shows. */
export const markPoint = async (app: AppDriver) => {
  await waitForMap(app)
  await getMap(app).hover({ position: { x: 150, y: 260 } })
  await app.page.mouse.down()
  await app.getButton(/^Route$/).waitFor()
  await app.page.mouse.up()
}

/** Drags with the right mouse button until the compass shows. */
export const rotateMap = async (app: AppDriver) => {
  await waitForMap(app)
  await getMap(app).hover({ position: { x: 150, y: 280 } })
  await app.page.mouse.down({ button: 'right' })
  await app.page.mouse.move(210, 280, { steps: 3 })
  await app.getButton('Turn the map to north').waitFor()
  await app.page.mouse.up({ button: 'right' })
}
