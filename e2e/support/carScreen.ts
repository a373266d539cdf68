import type { AppDriver } from './AppDriver'

export const getCarScreen = (app: AppDriver) => app.page.getByRole('region', { name: 'Car screen' })

export const pressCarButtons = async (app: AppDriver, ...names: string[]) => {
  for (const name of names) {
    await getCarScreen(app).getByText(name, { exact: true }).click()
  }
}

/** Connects the simulated car, and hides the rest of the developer panel. */
export const connectCar = async (app: AppDriver) => {
  await app.page.evaluate(async () => {
    const { savePlace, addRecentDestination } = testHandle.runtime.stores.places.getState()
    await savePlace({ kind: 'home', label: '', detail: 'Mtskheta', coordinate: { lat: 41.84228, lon: 44.72097 } })
    await addRecentDestination({ label: 'Batumi', detail: 'Europe Square', coordinate: { lat: 41.6509, lon: 41.636 } })
  })
  await app.setControls('car', { isConnected: true })
  await app.pressButton('Developer panel')
  await app.page.addStyleTag({
    content: 'div:has(~ [aria-label="Car screen"]), [aria-label="Car screen"] ~ div { display: none }',
  })
}
