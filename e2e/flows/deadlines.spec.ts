import { NOW } from '../support/clock'
import { expect, test } from '../support/fixtures'
import { swipeLeft } from '../support/swipeLeft'

test('acceptance 4: the reminder of an inspection due in 7 days fires that day at 10:00', async ({ app, page }) => {
  await app.startApp({ vehicleCount: 1, now: NOW })
  await app.pressButton('Set the inspection date')
  await app.selectDate('Due date', '2027-01-15')
  await page.getByRole('checkbox', { name: '3 days before' }).click()
  await page.getByRole('checkbox', { name: '1 day before' }).click()
  await app.pressButton('Save deadline')
  await expect(app.getText(/^In 7.days$/)).toBeVisible()

  await app.setControls('clock', { offsetMs: Date.parse('2027-01-08T09:58:00+04:00') - Date.now() })
  await expect
    .poll(() => app.readControls('notifications'))
    .toMatchObject({ scheduled: [{ fireAt: '2027-01-08T06:00:00.000Z' }], delivered: [] })
  await app.setControls('clock', { offsetMs: Date.parse('2027-01-08T10:00:00+04:00') - Date.now() })

  await expect(app.getText(/Inspection in 7.days\sToyota Prius.· 15.January/)).toBeVisible()
})

test('a swipe across the calendar shows the next month', async ({ app, page }) => {
  await app.startApp({ vehicleCount: 1, now: NOW })
  await app.openTab('Calendar')
  await page.getByRole('radio', { name: '17 January' }).hover()

  await swipeLeft(page, 260)

  await expect(app.getText('February 2027')).toBeVisible()
})
