import { join } from 'node:path'
import AxeBuilder from '@axe-core/playwright'
import type { Page } from '@playwright/test'
import type { Translate } from '../../mobile/lang/i18n'
import { LOCALES } from '../../mobile/lang/locale'
import type { AppDriver } from './AppDriver'
import { expect, test } from './fixtures'
import { getMap, waitForMap } from './mapPack'

const OUTPUT_DIRECTORY = join(__dirname, '../output/screenshots')
const ANIMATION_TIMEOUT_MS = 500
const ASPECT_RATIO = 844 / 390
const HIDE_PANEL_HANDLE = 'button[aria-label="Developer panel"] { display: none }'

/** Each is `<language>-<theme>-<width>`. The default four cover every language, both themes and both widths. */
const VARIANTS = (process.env.SCREENSHOT_VARIANTS ?? 'en-light-390,ka-dark-390,ka-light-320,ru-dark-320').split(',')

const applyVariant = async (page: Page, variant: string) => {
  const [language, theme, width] = variant.split('-')
  await page.evaluate((changes) => testHandle.runtime.stores.settings.setState(changes), { language })
  await page.emulateMedia({ colorScheme: theme === 'dark' ? 'dark' : 'light' })
  await page.setViewportSize({ width: Number(width), height: Math.round(Number(width) * ASPECT_RATIO) })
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
 * Saves one state of the app as `<name>.<variant>.png` for each variant, and scans it for accessibility in each theme.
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
      await page.screenshot({ path: join(OUTPUT_DIRECTORY, `${name}.${variant}.png`), style: HIDE_PANEL_HANDLE })
      const [, theme] = variant.split('-')
      if (!scannedThemes.has(theme)) {
        scannedThemes.add(theme)
        expect.soft(await listSeriousViolations(page)).toEqual([])
      }
    }
  })
}
