import type { Locator, Page } from '@playwright/test'
import { SERVER_PORT } from './ports'

export interface StartOptions {
  subscription?: 'none' | 'active' | 'expired'
  /** The number of demo vehicles; the first is a 2014 Toyota Prius. */
  vehicleCount?: number
  isOnline?: boolean
  /** The app's clock starts at this ISO 8601 instant. */
  now?: string
  /** The initial state of further developer controls, by name. */
  controls?: Record<string, object>
}

/** Drives the development entry point. State is arranged through its `testHandle`; behaviour is tested on screen. */
export class AppDriver {
  vehicleIds: string[] = []

  constructor(readonly page: Page) {}

  async startApp({ subscription = 'none', vehicleCount = 0, isOnline = true, now, controls }: StartOptions = {}) {
    const clock = { offsetMs: now ? Date.parse(now) - Date.now() : 0 }
    await this.page.addInitScript(
      (initialControls) => {
        for (const [name, state] of Object.entries(initialControls)) {
          localStorage[`dev.${name}`] ??= JSON.stringify(state)
        }
      },
      { billing: { subscription }, clock, ...controls },
    )
    await this.page.goto(`/?serverPort=${SERVER_PORT}`)
    await this.waitUntilReady()
    await this.page.waitForFunction(() => testHandle.runtime.stores.entitlement.getState().entitlement.checkedAt)
    await this.setOnline(isOnline)
    this.vehicleIds = await this.page.evaluate(
      (count) => testHandle.loadDemoGarage(testHandle.runtime, count),
      vehicleCount,
    )
  }

  /** Ends the app and starts it again on the same stored data. */
  async restartApp() {
    await this.page.reload()
    await this.waitUntilReady()
  }

  async waitUntilReady() {
    await this.page.waitForFunction(() => globalThis.testHandle?.navigationRef.isReady())
  }

  /** Leaves each request to `urlPattern` pending, without a timeout. Call it before `startApp`. */
  async stallRequests(urlPattern: string) {
    await this.page.route(urlPattern, () => undefined)
    await this.page.addInitScript(() =>
      Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set: () => undefined }),
    )
  }

  setControls(name: string, changes: object) {
    return this.page.evaluate((values) => testHandle.getControls(values.name).setState(values.changes), {
      name,
      changes,
    })
  }

  readControls(name: string) {
    return this.page.evaluate((controlsName) => testHandle.getControls(controlsName).getState(), name)
  }

  setOnline(isEnabled: boolean) {
    return this.setControls('connection', { isEnabled })
  }

  openScreen(name: string, params?: object) {
    return this.page.evaluate((route) => testHandle.navigationRef.navigate(route.name, route.params), { name, params })
  }

  /** Screens lower in the stack stay in the document, so only visible text counts. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).and(this.page.locator(':not([aria-hidden="true"] *)'))
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name })
  }

  getField(name: string): Locator {
    return this.page.getByRole('textbox', { name })
  }

  pressButton(name: string | RegExp) {
    return this.getButton(name).click()
  }

  selectOption(name: string) {
    return this.page.getByRole('radio', { name, exact: true }).click()
  }

  async selectDate(label: string, date: string) {
    await this.pressButton(label)
    await this.getField(label).fill(date)
    await this.pressButton(/^Done$/)
    await this.page.getByRole('dialog').waitFor({ state: 'hidden' })
  }

  openTab(name: string) {
    return this.page.getByRole('tab', { name }).click()
  }
}
