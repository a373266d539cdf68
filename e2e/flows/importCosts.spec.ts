import { expect, test } from '../support/fixtures'

test('acceptance 5: customs for a 2015 two-litre car are higher on 1 January, and the parts sum to the total', async ({
  app,
}) => {
  await app.startApp({ subscription: 'active', now: '2026-12-20T08:00:00Z' })
  await app.pressButton('Customs')
  await app.pressButton('Model year')
  await app.selectOption('2015')
  await app.getField('Engine').fill('2000')
  const totalCard = app.getText('Estimated total').locator('..')

  await app.selectDate('Import date', '2026-12-31')
  await expect(totalCard).toContainText(/9,635\s₾Excise9,000\s₾.Duty155\s₾.Fees480\s₾/u)

  await app.selectDate('Import date', '2027-01-01')
  await expect(totalCard).toContainText(/9,640\s₾Excise9,000\s₾.Duty160\s₾.Fees480\s₾/u)
})

test('a year in the wallet opens the listings behind its median', async ({ app }) => {
  await app.startApp({ subscription: 'active' })
  await app.pressButton('Wallet')
  await app.getField('Budget').fill('25 000')
  const firstYear = app.getButton(/\d listings/).first()
  const [, medianText] = (await firstYear.innerText()).match(/([\d,]+)\s₾/)

  await firstYear.click()

  await expect(app.getText(`Median ${medianText} ₾`)).toBeVisible()
})
