import { randomUUID } from 'node:crypto'

import { Pool } from 'pg'
import supertest from 'supertest'

import { createApp } from '@/app'
import { generateOpenApiYaml } from '@/schemas'

import { INSTALL_ID, PRIUS } from './support/fixtures'
import { openApiYaml } from './support/openApi'
import { createClient, setUpBackend } from './support/testBackend'

const VIN = 'JTDKN3DU5E1234567'

const { client, createDependencies, logLines } = setUpBackend()

const createClientWithoutDatabase = async () => {
  const database = new Pool()
  await database.end()
  return createClient(createApp({ ...createDependencies(), database }))
}

describe('openapi.yaml', () => {
  it('is current', () => {
    expect(openApiYaml).toBe(generateOpenApiYaml())
  })
})

describe('GET /health', () => {
  it('needs no token', async () => {
    const { body } = await client.get('/health').unset('Authorization')

    expect(body).toEqual({ status: 'ok' })
  })

  it('answers 503 without a database', async () => {
    const { status } = await (await createClientWithoutDatabase()).get('/health')

    expect(status).toBe(503)
  })
})

describe('authentication', () => {
  it.each(['', 'Bearer', 'Bearer not-a-uuid', `Basic ${INSTALL_ID}`])('rejects the header %j', async (header) => {
    const { status } = await client.get('/listings').set('Authorization', header)

    expect(status).toBe(401)
  })
})

describe('errors', () => {
  it('answers an unknown route with not_found', async () => {
    const { body } = await supertest(createApp(createDependencies()))
      .get('/dev/status')
      .auth(INSTALL_ID, { type: 'bearer' })

    expect(body.error.code).toBe('not_found')
  })

  it('answers malformed JSON with invalid_request', async () => {
    const { body } = await client.post('/valuation/batch', '{"vehicles":')

    expect(body.error.code).toBe('invalid_request')
  })

  it('answers an oversized body with payload_too_large', async () => {
    const { body } = await client.post('/valuation/batch', { padding: 'x'.repeat(70_000) })

    expect(body.error.code).toBe('payload_too_large')
  })

  it('reveals nothing about an internal failure', async () => {
    const { body } = await (await createClientWithoutDatabase()).get('/valuation', PRIUS).expect(500)

    expect(body.error).toEqual({ code: 'internal_error', message: 'The server failed to process the request' })
  })
})

describe('rate limits', () => {
  it('refuses an install over its limit and says when to retry', async () => {
    const limitedClient = createClient(createApp(createDependencies({ INSTALL_REQUESTS_PER_MINUTE: 1 })))
    await limitedClient.get('/listings')

    const { headers } = await limitedClient.get('/listings').expect(429)

    expect(Number(headers['retry-after'])).toBeGreaterThan(0)
  })

  it('serves another install at the same address', async () => {
    const limitedClient = createClient(createApp(createDependencies({ INSTALL_REQUESTS_PER_MINUTE: 1 })))
    await limitedClient.get('/listings')

    const { status } = await limitedClient.get('/listings').auth(randomUUID(), { type: 'bearer' })

    expect(status).toBe(200)
  })

  it.each([
    [0, 429],
    [1, 200],
  ])('with %i trusted proxies answers a new forwarded address with %i', async (proxyCount, expectedStatus) => {
    const limitedClient = createClient(
      createApp(createDependencies({ IP_REQUESTS_PER_MINUTE: 1, TRUSTED_PROXY_COUNT: proxyCount })),
    )
    await limitedClient.get('/listings').set('X-Forwarded-For', '192.0.2.1')

    const { status } = await limitedClient.get('/listings').set('X-Forwarded-For', '192.0.2.2')

    expect(status).toBe(expectedStatus)
  })
})

describe('log', () => {
  it('records the route template without the query or the token', async () => {
    await client.get('/valuation', PRIUS)

    expect(JSON.parse(logLines[0])).toEqual({
      level: 'http',
      message: 'Request',
      method: 'GET',
      route: '/valuation',
      status: 200,
      durationMs: expect.any(Number),
      timestamp: expect.any(String),
    })
  })

  it('omits the path of an unknown route', async () => {
    await supertest(createApp(createDependencies())).get(`/unknown/${VIN}`)

    expect(logLines).toEqual([expect.not.stringContaining(VIN)])
  })

  it('redacts a VIN and a token in an error message', () => {
    createDependencies().logger.error(`Invalid ${VIN} for ${INSTALL_ID}`)

    expect(JSON.parse(logLines[0]).message).toBe('Invalid [redacted] for [redacted]')
  })
})
