import type { DrivingRoute } from '../../mobile/domain/routing/DrivingRoute'
import type { AppDriver } from '../support/AppDriver'
import { defineScene } from '../support/defineScene'
import { driveTo, pressStart, startGuidance, STEPANTSMINDA } from '../support/guidance'
import { waitForMap } from '../support/mapPack'

const defineDriveScene = (name: string, getDistanceM: (route: DrivingRoute) => number) =>
  defineScene(name, async (app) => {
    await driveTo(app, getDistanceM(await startGuidance(app)))
    await waitForMap(app)
  })

defineDriveScene('guidance-camera', ({ hazards }) => hazards.find(({ type }) => type === 'speedCamera').distanceM - 180)

defineDriveScene('guidance-lanes', ({ maneuvers }) => maneuvers.find(({ lanes }) => lanes.length > 0).distanceM - 140)

defineDriveScene(
  'guidance-roundabout',
  ({ maneuvers }) => maneuvers.find(({ type, distanceM }) => type === 'roundabout' && distanceM > 500).distanceM - 200,
)

defineDriveScene('guidance-section', ({ averageSpeedSections }) => averageSpeedSections[0].startM + 1200)

defineDriveScene(
  'guidance-tunnel',
  ({ tunnels }) => tunnels.find(({ startM, endM }) => endM - startM > 500).startM + 300,
)

const driveIntoMountains = async (app: AppDriver) => {
  const { elevationProfile } = await startGuidance(app, {}, STEPANTSMINDA)
  await driveTo(app, elevationProfile.find(({ elevationM }) => elevationM > 1800).distanceM)
}

defineScene('guidance-mountains', driveIntoMountains)

defineScene('guidance-trip-details', async (app) => {
  await driveIntoMountains(app)
  await app.pressButton(/Trip details/)
})

defineScene('guidance-end-free-drive', async (app) => {
  await pressStart(app, 'none')
  await app.pressButton('Use my free drive')
  await app.pressButton('End trip')
})

defineScene('guidance-overview', async (app) => {
  await startGuidance(app, { backgroundLocation: 'denied' })
  await app.pressButton('Mute voice')
  await app.pressButton('Show the whole route')
  await app.setControls('location', { pauseAtM: 0 })
  await waitForMap(app)
})

defineScene('guidance-no-signal', async (app) => {
  await startGuidance(app)
  await app.setControls('location', { signal: 'none', speedFactor: 100, pauseAtM: 800 })
  await app.getText('No GPS signal').waitFor()
  await waitForMap(app)
})

defineScene('guidance-off-route', async (app, t) => {
  await startGuidance(app)
  await app.page.evaluate(() => {
    const { trip } = testHandle.runtime.stores
    testHandle.getControls('location').setState({ pauseAtM: 0 })
    trip.setState({ guidance: { ...trip.getState().guidance, status: 'offRoute' } })
  })
  await app.getText(t('guidance.offRoute')).waitFor()
})

defineScene('guidance-arrival', async (app) => {
  const { maneuvers } = await startGuidance(app)
  await app.setControls('location', { position: maneuvers.at(-2).location, speedFactor: 1000 })
  await app.getText('You have arrived').waitFor()
  await waitForMap(app)
})

defineScene('guidance-first-drive', (app) => pressStart(app, 'none'))

defineScene('guidance-location-denied', async (app) => {
  await pressStart(app)
  await app.setControls('permissions', { location: 'denied' })
  await app.pressButton('Continue')
})

defineScene('settings-voice', async (app) => {
  await app.startApp()
  await app.openScreen('Settings')
  await app.getButton(/Play a sample/).evaluate((row) => row.scrollIntoView({ block: 'center' }))
})
