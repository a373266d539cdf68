import { randomUUID } from 'node:crypto'

import { Pool } from 'pg'
import supertest from 'supertest'

import { createApp } from '@/app'

import { createCard, exhaustLimit, getFormPage, listQrNotices, sendNotice } from '../support/qrCards'
import { createClient, setUpBackend } from '../support/testBackend'

const { client, createDependencies, advanceClock, logLines } = setUpBackend()

let card: Awaited<ReturnType<typeof createCard>>

beforeEach(async () => {
  card = await createCard(client)
})

describe('GET /qr/{token}', () => {
  it('offers the six preset notices', async () => {
    const { text } = await getFormPage(client, card).expect(200)

    expect(text.match(/(?<=name="reason" value=")\w+/g)).toEqual([
      'blocking',
      'lightsOn',
      'windowOpen',
      'alarm',
      'towing',
      'damage',
    ])
  })

  it.each(['ka', 'en', 'ru'])('is under 30 kB in %s, uncompressed and with its fonts', async (lang) => {
    const { text } = await getFormPage(client, card).query({ lang })
    const [regularFont, semiBoldFont] = await Promise.all(
      text.match(/\/fonts\/[\w.-]+/g).map((path) => supertest(createApp(createDependencies())).get(path).expect(200)),
    )

    expect(Buffer.byteLength(text) + regularFont.body.length + semiBoldFont.body.length).toBeLessThan(30_000)
  })

  it.each([
    ['ka-GE,en;q=0.8', 'ka'],
    ['uk,ru;q=0.9,en;q=0.8', 'ru'],
    ['tr-TR', 'en'],
  ])('answers Accept-Language %s in %s', async (header, expectedLanguage) => {
    const { text } = await getFormPage(client, card).set('Accept-Language', header)

    expect(text).toContain(`<html lang="${expectedLanguage}">`)
  })

  it('prefers the language of the switch', async () => {
    const { text } = await getFormPage(client, card).set('Accept-Language', 'en').query({ lang: 'ru' })

    expect(text).toContain('Сообщите владельцу')
  })

  it('shows the same page for a paused card as for a deleted one', async () => {
    await client.sendRequest('patch', '/qr-cards/{vehicleId}', card).send({ isActive: false })
    const pausedPage = await getFormPage(client, card).expect(404)
    await client.sendRequest('delete', '/qr-cards/{vehicleId}', card)

    expect((await getFormPage(client, card)).text).toBe(pausedPage.text)
  })

  it.each(['cut-off', '%00', 'token/unknown'])('shows the inactive page for the address /qr/%s', async (token) => {
    const { text } = await getFormPage(client, { token }).query({ lang: 'en' }).expect(404)

    expect(text).toContain('This card is not active')
  })

  it('keeps markup in the address out of the page', async () => {
    const { text } = await getFormPage(client, { token: encodeURIComponent('"><i>') })

    expect(text).not.toContain('<i>')
  })

  it('says to try later before the form is filled in', async () => {
    await exhaustLimit(client, card)

    const { text } = await getFormPage(client, card).query({ lang: 'en' }).expect(429)

    expect(text).toContain('in 60\u00A0min')
  })

  it('answers with a page when the address is over its request limit', async () => {
    const limitedClient = createClient(createApp(createDependencies({ IP_REQUESTS_PER_MINUTE: 1 })))
    await getFormPage(limitedClient, card)

    const { text } = await getFormPage(limitedClient, card).query({ lang: 'en' }).expect(429)

    expect(text).toContain('in 1\u00A0min')
  })

  it('lets the form submit over plain HTTP on a local network', async () => {
    const { headers } = await getFormPage(client, card)

    expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests')
  })

  it('keeps the token out of the log', async () => {
    await getFormPage(client, card)

    expect(logLines.join()).not.toContain(card.token)
  })
})

describe('POST /qr/{token}/notice', () => {
  it('redirects to the confirmation in the same language', async () => {
    const { headers } = await sendNotice(client, card).query({ lang: 'ru' }).expect(303)

    expect(headers.location).toBe(`/qr/${card.token}/sent?lang=ru`)
  })

  it.each([{}, { reason: 'Call me' }])('shows the form again for the body %j', async (form) => {
    const { text } = await sendNotice(client, card, form).query({ lang: 'en' }).expect(400)

    expect(text).toContain('Choose what to tell the owner.')
  })

  it('stores a form once however often it is submitted', async () => {
    const form = { reason: 'alarm', submissionId: randomUUID() }

    await Promise.all([1, 2, 3, 4, 5].map(() => sendNotice(client, card, form).expect(303)))

    expect(await listQrNotices(client)).toHaveLength(1)
  })

  it('stores another reason that is sent after going back to the form', async () => {
    const submissionId = randomUUID()
    await sendNotice(client, card, { reason: 'alarm', submissionId })

    await sendNotice(client, card, { reason: 'damage', submissionId })

    expect(await listQrNotices(client)).toHaveLength(2)
  })

  it('refuses the fourth notice until the first is an hour old', async () => {
    await sendNotice(client, card)
    advanceClock({ minutes: 20 })
    await sendNotice(client, card)
    await sendNotice(client, card)

    const { headers } = await sendNotice(client, card).expect(429)

    expect(headers['retry-after']).toBe('2400')
  })

  it('accepts a notice again after an hour', async () => {
    await exhaustLimit(client, card)

    advanceClock({ hours: 1 })

    expect((await sendNotice(client, card)).status).toBe(303)
  })

  it("limits each of an owner's cards separately", async () => {
    await exhaustLimit(client, card)

    expect((await sendNotice(client, await createCard(client))).status).toBe(303)
  })

  it('offers to submit the same form again when the database fails', async () => {
    const database = new Pool()
    await database.end()
    const failingClient = createClient(createApp({ ...createDependencies(), database }))
    const submissionId = randomUUID()

    const { text } = await sendNotice(failingClient, card, { reason: 'alarm', submissionId }).expect(500)

    expect(text).toContain(`name="submissionId" value="${submissionId}"`)
  })
})
