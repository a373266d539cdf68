import { expect, test } from '../support/fixtures'

test.describe('on a phone set to Russian', () => {
  test.use({ locale: 'ru-RU' })

  test('acceptance 10: P0420 offline shows its meaning, causes, mechanic and urgency', async ({ app, page }) => {
    await app.startApp({ isOnline: false })
    await page.context().setOffline(true)

    await app.pressButton('Коды ошибок')
    await page.getByRole('searchbox').fill('P0420')
    await app.getText('Найдено кодов: 1').waitFor()
    await app.pressButton(/P0420/)

    await expect(app.getText(/Система катализатора \(банк\s1\): эффективность ниже порога/)).toBeVisible()
    await expect(app.getText('Катализатор изношен или оплавлен')).toBeVisible()
    await expect(app.getText('Мастер по выхлопной системе')).toBeVisible()
    await expect(app.getText('Проверьте в ближайшее время')).toBeVisible()
  })
})

test('the symptoms guide opens the Paywall for a free user', async ({ app }) => {
  await app.startApp()

  await app.pressButton('Sounds and symptoms')

  await expect(app.getText('Find the cause of that sound').first()).toBeVisible()
})

test('a subscriber goes from a symptom to a related code', async ({ app }) => {
  await app.startApp({ subscription: 'active' })

  await app.pressButton('Sounds and symptoms')
  await app.pressButton(/Smoke/)
  await app.pressButton(/Black smoke/)
  await app.pressButton(/P0172/)

  await expect(app.getText(/The engine gets more fuel than it can burn/)).toBeVisible()
})
