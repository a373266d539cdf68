import { expect, test } from '../support/fixtures'
import { saveParkingSpot, WALKER_POSITION } from '../support/parking'

test('acceptance 8: 100 m from a spot saved with a note, the distance and the way back show', async ({ app }) => {
  await saveParkingSpot(app)

  await app.setControls('location', { position: WALKER_POSITION, compassDeg: 0 })

  await expect(app.getText('100 m')).toBeVisible()
  await expect(app.getText('Behind you')).toBeVisible()
  await expect(app.getText('Level -2')).toBeVisible()
})
