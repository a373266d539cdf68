import { join } from 'node:path'
import AxeBuilder from '@axe-core/playwright'
import type { Page } from '@playwright/test'
import type { Translate } from '../../mobile/lang/i18n'
import { LOCALES } from '../../mobile/lang/locale'
import type { AppDriver } from './AppDriver'
import { expect, test } from './fixtures'
import { getMap, waitForMap } from './mapPack'
import { listTextFaults } from './textFaults'
import { VARIANTS, type Variant } from './variants'

const OUTPUT_DIRECTORY = join(__dirname, '../output/screenshots')
const ANIMATION_TIMEOUT_MS = 500
const HIDE_PANEL_HANDLE = 'button[aria-label="Developer panel"] { display: none }'

const waitForRender = (page: Page) =>
  page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestIdleCallback(resolve, { timeout: 2000 }))),
  )

const applyVariant = async (page: Page, { language, colorScheme, viewport }: Variant) => {
  // The theme changes alone and first: a render that overlaps it can make the page miss the change event.
  await page.emulateMedia({ colorScheme })
  await waitForRender(page)
  await page.evaluate((changes) => testHandle.runtime.stores.settings.setState(changes), { language })
  await page.setViewportSize(viewport)
  await waitForRender(page)
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS)
}

const listSeriousViolations = async (page: Page) => {
  // A phone scrolls by touch, so the rule about scrolling by keyboard does not apply.
  const { violations } = await new AxeBuilder({ page })
    .disableRules('scrollable-region-focusable')
    .setLegacyMode()
    .analyze()
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
    )
}

/**
 * Saves one state of the app as `<name>.<variant>.png` for each variant. It checks the text in each variant, and
 * accessibility in each theme.
 * `arrangeScene` starts the app, in English, and waits until the state is on screen.
 */
export const defineScene = (name: string, arrangeScene: (app: AppDriver, t: Translate) => Promise<unknown>) => {
  test(name, async ({ app, page }) => {
    await arrangeScene(app, LOCALES.en.t)
    const scannedThemes = new Set()
    for (const variant of VARIANTS) {
      await applyVariant(page, variant)
      if (await getMap(app).isVisible()) {
        await waitForMap(app)
      }
      await page.screenshot({ path: join(OUTPUT_DIRECTORY, `${name}.${variant.name}.png`), style: HIDE_PANEL_HANDLE })
      expect.soft(await listTextFaults(page, variant.language), variant.name).toEqual([])
      if (!scannedThemes.has(variant.colorScheme)) {
        scannedThemes.add(variant.colorScheme)
        expect.soft(await listSeriousViolations(page)).toEqual([])
      }
    }
  })
}
