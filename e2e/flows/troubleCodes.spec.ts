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
