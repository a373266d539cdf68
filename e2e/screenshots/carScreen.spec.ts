import { connectCar, pressCarButtons } from '../support/carScreen'
import { defineScene } from '../support/defineScene'
import { openNavigator } from '../support/destinations'
import { driveTo, startGuidance } from '../support/guidance'
import { waitForMap } from '../support/mapPack'

defineScene('car-no-map', async (app) => {
  await app.startApp()
  await connectCar(app)
})

defineScene('car-destinations', async (app) => {
  await openNavigator(app)
  await connectCar(app)
  await pressCarButtons(app, 'Where to?')
  await waitForMap(app)
})

defineScene('car-search', async (app) => {
  await openNavigator(app)
  await connectCar(app)
  await pressCarButtons(app, 'Zoom −', 'Drag left', 'Search')
  await waitForMap(app)
})

defineScene('car-preview', async (app) => {
  await openNavigator(app)
  await connectCar(app)
  await pressCarButtons(app, 'Where to?', 'Batumi')
  await waitForMap(app)
})

defineScene('car-lanes', async (app) => {
  const { maneuvers } = await startGuidance(app)
  await driveTo(app, maneuvers.find(({ lanes }) => lanes.length > 0).distanceM - 140)
  await connectCar(app)
  await waitForMap(app)
})

defineScene('car-night-camera', async (app) => {
  const { hazards } = await startGuidance(app)
  await driveTo(app, hazards.find(({ type }) => type === 'speedCamera').distanceM - 180)
  await connectCar(app)
  await app.setControls('car', { isNight: true })
  await waitForMap(app)
})
