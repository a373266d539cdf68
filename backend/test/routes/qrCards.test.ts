import { randomUUID } from 'node:crypto'

import { createApp } from '@/app'

import { createCard, exhaustLimit, getToken, listQrNotices, sendNotice } from '../support/qrCards'
import { createClient, setUpBackend } from '../support/testBackend'

const { client, createDependencies } = setUpBackend()
const otherClient = createClient(createApp(createDependencies()), randomUUID())

const setActive = (card, isActive: boolean) =>
  client.sendRequest('patch', '/qr-cards/{vehicleId}', card).send({ isActive }).expect(200)

const replaceCard = async (card) => {
  const { body } = await client.sendRequest('post', '/qr-cards/{vehicleId}/replacement', card).expect(200)
  return { token: getToken(body.url) }
}

describe('POST /qr-cards', () => {
  it('builds the address from PUBLIC_BASE_URL and a token of 21 characters', async () => {
    const { body } = await client.post('/qr-cards', { vehicleId: randomUUID() })

    expect(body.url).toMatch(/^https:\/\/api\.example\.com\/qr\/[\w-]{21}$/)
  })

  it('returns the same card to a retried request', async () => {
    const card = await createCard(client)

    expect(await createCard(client, card.vehicleId)).toEqual(card)
  })

  it('rejects a vehicleId that is not a UUID', async () => {
    const { status } = await client.post('/qr-cards', { vehicleId: 'AB-123-CD' })

    expect(status).toBe(400)
  })
})

describe('pausing', () => {
  it('refuses notices', async () => {
    const card = await createCard(client)

    await setActive(card, false)

    expect((await sendNotice(client, card)).status).toBe(404)
  })

  it('ends without changing the address', async () => {
    const card = await createCard(client)
    await setActive(card, false)

    await setActive(card, true)

    expect((await sendNotice(client, card)).status).toBe(303)
  })
})

describe('replacing', () => {
  it('ends the old address', async () => {
    const card = await createCard(client)

    await replaceCard(card)

    expect((await sendNotice(client, card)).status).toBe(404)
  })

  it('gives an active card with a fresh limit', async () => {
    const card = await createCard(client)
    await exhaustLimit(client, card)
    await setActive(card, false)

    expect((await sendNotice(client, await replaceCard(card))).status).toBe(303)
  })

  it('keeps a notice that the app has not fetched', async () => {
    const card = await createCard(client)
    await sendNotice(client, card)

    await replaceCard(card)

    expect(await listQrNotices(client)).toHaveLength(1)
  })
})

describe('deleting', () => {
  it('ends the address', async () => {
    const card = await createCard(client)

    await client.sendRequest('delete', '/qr-cards/{vehicleId}', card).expect(204)

    expect((await sendNotice(client, card)).status).toBe(404)
  })

  it("removes the card's notices", async () => {
    const card = await createCard(client)
    await sendNotice(client, card)

    await client.sendRequest('delete', '/qr-cards/{vehicleId}', card)

    expect(await listQrNotices(client)).toEqual([])
  })
})

describe('another install', () => {
  it.each([
    ['patch', '/qr-cards/{vehicleId}'],
    ['post', '/qr-cards/{vehicleId}/replacement'],
    ['delete', '/qr-cards/{vehicleId}'],
  ] as const)('gets 404 from %s %s and leaves the card working', async (method, route) => {
    const card = await createCard(client)

    await otherClient.sendRequest(method, route, card).send({ isActive: false }).expect(404)

    expect((await sendNotice(client, card)).status).toBe(303)
  })

  it('lists no card', async () => {
    await createCard(client)

    expect((await otherClient.get('/qr-cards')).body.cards).toEqual([])
  })

  it('reads no notice, even with a card for the same vehicleId', async () => {
    const card = await createCard(client)
    await createCard(otherClient, card.vehicleId)

    await sendNotice(client, card)

    expect(await listQrNotices(otherClient)).toEqual([])
  })
})
