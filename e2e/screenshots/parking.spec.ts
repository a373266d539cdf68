import { defineScene } from '../support/defineScene'
import { openParking, saveParkingSpot, WALKER_POSITION } from '../support/parking'

defineScene('parking-empty', (app) => openParking(app, 'poor'))

defineScene('parking-denied', (app) => openParking(app, 'good', 'denied'))

defineScene('parking', async (app) => {
  await saveParkingSpot(app)
  await app.setControls('location', { position: WALKER_POSITION, compassDeg: 145 })
  await app.setControls('clock', { offsetMs: 85 * 60_000 })
  await app.getText('Ahead, to your right').waitFor()
})

defineScene('parking-read-only-no-compass', async (app) => {
  await saveParkingSpot(app)
  await app.setControls('location', { position: WALKER_POSITION, compassDeg: null })
  await app.setControls('billing', { subscription: 'expired' })
  await app.pressButton('Back')
  await app.pressButton('Parking')
})

defineScene('parking-note-only', (app) => saveParkingSpot(app, 'none'))

defineScene('parking-nearby', (app) => saveParkingSpot(app))

defineScene('parking-note', async (app) => {
  await saveParkingSpot(app)
  await app.pressButton(/^Level -2/)
})
