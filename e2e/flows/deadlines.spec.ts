import { addDeadline, NOW, selectDate } from '../support/deadlines'
import { expect, test } from '../support/fixtures'

test('acceptance 4: the reminder of an inspection due in 7 days fires that day at 10:00', async ({ app, page }) => {
  await app.startApp({ vehicleCount: 1, now: NOW })
  await app.pressButton('Set the inspection date')
  await selectDate(app, 'Due date', '2027-01-15')
  await page.getByRole('checkbox', { name: '3 days before' }).click()
  await page.getByRole('checkbox', { name: '1 day before' }).click()
  await app.pressButton('Save deadline')
  await expect(app.getText(/^In 7.days$/)).toBeVisible()

  await app.setControls('clock', { offsetMs: Date.parse('2027-01-08T09:58:00+04:00') - Date.now() })
  await expect
    .poll(() => app.readControls('notifications'))
    .toMatchObject({ scheduled: [{ fireAt: '2027-01-08T06:00:00.000Z' }], delivered: [] })
  await app.setControls('clock', { offsetMs: Date.parse('2027-01-08T10:00:00+04:00') - Date.now() })

  await expect(app.getText(/Inspection in 7.days\sToyota Prius.· 15 January/)).toBeVisible()
})

test('a link that starts the app opens the deadline, and Back leads Home', async ({ app, page }) => {
  await app.startApp({ vehicleCount: 1, now: NOW })
  const pendingUrl = `carvalue://deadline/${await addDeadline(app)}`
  await page.evaluate((state) => localStorage.setItem('dev.links', JSON.stringify(state)), { pendingUrl })

  await app.restartApp()
  await expect(app.getText('Friday, 15 January 2027')).toBeVisible()
  await app.pressButton('Back')

  await expect(app.getText('Tip of the day')).toBeVisible()
})

test('marking an overdue inspection done proposes the next one', async ({ app }) => {
  await app.startApp({ vehicleCount: 1, now: NOW })
  await addDeadline(app, { dueDate: '2027-01-05' })
  await app.pressButton('3 days overdue')

  await app.pressButton('Mark as done')
  await app.pressButton('Save next date')

  await expect(app.getButton(/Inspection In 362.days 5 January 2028/)).toBeVisible()
})

test('a free user who subscribes from the calendar continues with the insurance date', async ({ app }) => {
  await app.startApp({ vehicleCount: 1, now: NOW })
  await app.openTab('Calendar')
  await app.pressButton('Next month')
  await app.selectOption('10 February')
  await app.getButton('Add deadline').first().click()

  await app.selectOption('Insurance needs a subscription')
  await app.pressButton('Start free trial')
  await app.pressButton('Save deadline')

  await expect(app.getButton(/Insurance In 33.days 10 February/)).toBeVisible()
})

test('an edited date shows in the calendar', async ({ app }) => {
  await app.startApp({ vehicleCount: 1, now: NOW })
  await addDeadline(app)
  await app.openTab('Calendar')
  await app.pressButton('Inspection')

  await app.pressButton('Edit')
  await selectDate(app, 'Due date', '2027-01-31')
  await app.pressButton('Save deadline')
  await expect(app.getText('Sunday, 31 January 2027')).toBeVisible()
  await app.pressButton('Back')

  await expect(app.page.getByRole('radio', { name: /31 January.· 1 deadline/ })).toBeVisible()
})
