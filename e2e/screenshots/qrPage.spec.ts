import { join } from 'node:path'
import AxeBuilder from '@axe-core/playwright'
import { expect, test, type Page } from '@playwright/test'
import { createCardUrl, sendNotices, SERVER_URL } from '../support/qrCards'
import { listTextFaults } from '../support/textFaults'
import { VARIANTS } from '../support/variants'

const OUTPUT_DIRECTORY = join(__dirname, '../output/screenshots')

const submitForm = async (page: Page, cardUrl: string, submissionId?: string) => {
  await page.goto(cardUrl)
  await page.getByRole('radio').first().check()
  if (submissionId) {
    await page.locator('[name=submissionId]').evaluate((input, value) => (input.value = value), submissionId)
  }
  await page.getByRole('button').click()
  await page.waitForURL(/lang=/)
}

const STATES: Record<string, (page: Page, cardUrl: string) => Promise<unknown>> = {
  form: async (page, cardUrl) => {
    await page.goto(cardUrl)
    await page.getByRole('radio').first().check()
  },
  sent: submitForm,
  invalid: (page, cardUrl) => submitForm(page, cardUrl, 'not-a-uuid'),
  failure: (page, cardUrl) => submitForm(page, cardUrl, 'oversized'.repeat(200)),
  inactive: (page) => page.goto(`${SERVER_URL}/qr/unknown`),
  'try-later': async (page, cardUrl) => {
    await sendNotices(page.request, cardUrl, ['alarm', 'alarm', 'alarm'])
    await page.goto(cardUrl)
  },
}

for (const { name: variantName, language, colorScheme, viewport } of VARIANTS) {
  test.describe(variantName, () => {
    test.use({ locale: language, colorScheme, viewport })

    for (const [stateName, openState] of Object.entries(STATES)) {
      test(`qr-page-${stateName}`, async ({ page }) => {
        await openState(page, await createCardUrl(page.request))
        await page.screenshot({ path: join(OUTPUT_DIRECTORY, `qr-page-${stateName}.${variantName}.png`) })

        expect(await listTextFaults(page, language)).toEqual([])
        expect((await new AxeBuilder({ page }).setLegacyMode().analyze()).violations).toEqual([])
      })
    }
  })
}
