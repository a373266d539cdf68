import { randomUUID } from 'node:crypto'
import type { APIRequestContext } from '@playwright/test'
import type { AppDriver, StartOptions } from './AppDriver'
import { SERVER_PORT } from './ports'

export const SERVER_URL = `http://localhost:${SERVER_PORT}`

/** Creates the card of a new install and returns its address. */
export const createCardUrl = async (request: APIRequestContext): Promise<string> => {
  const response = await request.post(`${SERVER_URL}/qr-cards`, {
    headers: { Authorization: `Bearer ${randomUUID()}` },
    data: { vehicleId: randomUUID() },
  })
  return (await response.json()).url
}

export const sendNotices = async (request: APIRequestContext, cardUrl: string, reasons: string[]) => {
  for (const reason of reasons) {
    await request.post(`${cardUrl}/notice`, { form: { reason }, failOnStatusCode: true })
  }
}

/** Starts a subscriber whose first vehicle has a card, and returns the card's address. */
export const startWithCard = async (app: AppDriver, options?: StartOptions): Promise<string> => {
  await app.startApp({ subscription: 'active', vehicleCount: 1, ...options })
  return app.page.evaluate(async (vehicleId) => {
    const { qrCards } = testHandle.runtime.stores
    await qrCards.getState().createCard(vehicleId)
    return qrCards.getState().cards[0].url
  }, app.vehicleIds[0])
}
