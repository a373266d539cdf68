import { randomUUID } from 'node:crypto'

import type { createClient } from './testBackend'

type Client = ReturnType<typeof createClient>

export const NEWS_TEXTS = {
  ka: { title: 'ზამთრის საბურავები', body: 'სავალდებულოა 1 დეკემბრიდან.' },
  en: { title: 'Winter tyres', body: 'Required from 1 December.' },
  ru: { title: 'Зимние шины', body: 'Обязательны с 1 декабря.' },
}

export const getToken = (cardUrl: string) => cardUrl.slice(cardUrl.lastIndexOf('/') + 1)

export const createCard = async (client: Client, vehicleId: string = randomUUID()) => {
  const { body } = await client.post('/qr-cards', { vehicleId }).expect(200)
  return { vehicleId, token: getToken(body.url) }
}

export const getFormPage = (client: Client, card: { token: string }) =>
  client.sendRequest('get', '/qr/{token}', card).unset('Authorization')

export const sendNotice = (client: Client, card: { token: string }, form: object = { reason: 'blocking' }) =>
  client.sendRequest('post', '/qr/{token}/notice', card).unset('Authorization').type('form').send(form)

export const exhaustLimit = (client: Client, card: { token: string }) =>
  Promise.all([1, 2, 3].map(() => sendNotice(client, card).expect(303)))

export const listQrNotices = async (client: Client, query?: object) =>
  (await client.get('/notices', query).expect(200)).body.qrNotices
