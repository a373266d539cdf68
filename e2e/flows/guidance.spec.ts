import type { Page } from '@playwright/test'
import { getPointAtDistance } from '../../mobile/domain/routing/routeGeometry'
import { getManeuverClip } from '../../mobile/domain/voice/sentences'
import { formatInstruction } from '../../mobile/lang/formatManeuver'
import { LOCALES } from '../../mobile/lang/locale'
import type { AppDriver } from '../support/AppDriver'
import { NOW } from '../support/clock'
import { searchFor } from '../support/destinations'
import { expect, test } from '../support/fixtures'
import { readRoute, readSentences } from '../support/guidance'
import { disableMapRendering, installMapPack } from '../support/mapPack'
import { SERVER_PORT } from '../support/ports'

const DRIVE_TIMEOUT_MS = 90_000

const removeRepetitions = (values: string[]) => values.filter((value, index) => value !== values[index - 1])

/** Returns a handle to the list of instructions that the banner shows from now on. */
const recordInstructions = (page: Page) =>
  page.evaluateHandle(() => {
    const instructions: string[] = []
    const recordInstruction = () => {
      const instruction = document.querySelector('[role="heading"][aria-live]')?.textContent
      if (instruction && instruction !== instructions.at(-1)) {
        instructions.push(instruction)
      }
    }
    recordInstruction()
    new MutationObserver(recordInstruction).observe(document.body, {
      subtree: true,
      childList: true,
      characterData: true,
    })
    return instructions
  })

/** Starts a subscriber's trip from Freedom Square with no connection, and returns its route. */
const startOfflineTrip = async (app: AppDriver, townName: string) => {
  await disableMapRendering(app)
  await app.startApp({
    now: NOW,
    subscription: 'active',
    controls: { permissions: { location: 'granted' }, location: { speedFactor: 0 } },
  })
  await installMapPack(app)
  await app.setOnline(false)
  await app.page.route(`http://localhost:${SERVER_PORT}/**`, (request) => request.abort())
  await app.openTab('Navigator')
  await searchFor(app, townName)
  await app
    .getButton(new RegExp(`^${townName}`))
    .first()
    .click()
  await app.pressButton(/^Start$/)
  await app.pressButton('Continue')
  return readRoute(app)
}

test('acceptance 6: offline and in English, Tbilisi to Batumi shows every instruction and speaks it in Georgian', async ({
  app,
  page,
}) => {
  test.setTimeout(2 * DRIVE_TIMEOUT_MS)
  const { maneuvers } = await startOfflineTrip(app, 'Batumi')
  const turns = maneuvers.slice(1, -1)
  const shownInstructions = await recordInstructions(page)

  await app.setControls('location', { speedFactor: 5000 })
  await expect(app.getText('You have arrived')).toBeVisible({ timeout: DRIVE_TIMEOUT_MS })

  const arrivalInstruction = formatInstruction(LOCALES.en, maneuvers.at(-1))
  const shownTurns = (await shownInstructions.jsonValue()).filter((instruction) => instruction !== arrivalInstruction)
  expect(shownTurns).toEqual(removeRepetitions(turns.map((turn) => formatInstruction(LOCALES.en, turn))))
  const expectedClips: string[] = ['depart', ...turns.map(getManeuverClip), 'arrived']
  const playedClips = (await readSentences(app)).flat()
  expect(removeRepetitions(playedClips.filter((clipId) => expectedClips.includes(clipId)))).toEqual(
    removeRepetitions(expectedClips),
  )
  expect(playedClips).toEqual(expect.arrayContaining(['in2000', 'speedCamera', 'bridge', 'tunnel']))
})

test('an offline drive to Stepantsminda ends with the parking spot saved', async ({ app }) => {
  const { geometry, distanceM } = await startOfflineTrip(app, 'Stepantsminda')

  await app.setControls('location', { position: getPointAtDistance(geometry, distanceM - 2000), speedFactor: 1000 })
  await app.pressButton('Save parking spot')
  await app.pressButton('Add a note')

  await expect(app.getText('The car is nearby')).toBeVisible()
})
