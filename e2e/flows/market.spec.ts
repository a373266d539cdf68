import { expect, test } from '../support/fixtures'

const PRIUS_POOL = {
  make: 'Toyota',
  model: 'Prius',
  yearFrom: 2013,
  yearTo: 2015,
  ccFrom: 1620,
  ccTo: 1980,
  customsCleared: true,
}

test('the market needs a connection and loads when it returns', async ({ app }) => {
  await app.startApp({ subscription: 'active', isOnline: false })
  await app.openScreen('Market', { filters: PRIUS_POOL })
  await expect(app.getText('Needs connection')).toBeVisible()

  await app.setOnline(true)

  await expect(app.getText('12 listings')).toBeVisible()
})

test('a price typed with a space narrows the listings', async ({ app }) => {
  await app.startApp({ subscription: 'active' })
  await app.openScreen('Market', { filters: PRIUS_POOL })

  await app.pressButton('Filters')
  await app.getField('Price to').fill('17 500')
  await app.pressButton('Show listings')

  await expect(app.getText('6 listings')).toBeVisible()
})
