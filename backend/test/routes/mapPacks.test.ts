import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { gzipSync } from 'node:zlib'

import supertest from 'supertest'

import { createApp } from '@/app'

import { createClient, setUpBackend } from '../support/testBackend'

const { createDependencies } = setUpBackend()
const parentDirectory = mkdtempSync(path.join(tmpdir(), 'map-packs-'))
const packDirectory = path.join(parentDirectory, 'packs')
const app = createApp(createDependencies({ MAP_PACK_DIR: packDirectory }))

const FILE_ROUTE = '/map-packs/build-1/sprite@2x.json'

beforeAll(() => {
  mkdirSync(path.join(packDirectory, 'build-1'), { recursive: true })
  writeFileSync(path.join(parentDirectory, 'outside.txt'), 'outside')
  writeFileSync(path.join(packDirectory, 'manifest.json'), '{"buildId":"build-1"}')
  writeFileSync(path.join(packDirectory, 'build-1/sprite@2x.json'), '1234567890'.repeat(500))
  writeFileSync(path.join(packDirectory, 'build-1/sprite@2x.json.0.gz'), gzipSync('first chunk'))
})

afterAll(() => rmSync(parentDirectory, { recursive: true }))

describe('GET /map-packs/manifest.json', () => {
  it('returns the published manifest', async () => {
    const response = await createClient(app).get('/map-packs/manifest.json').expect(200)

    expect(response.body).toEqual({ buildId: 'build-1' })
  })

  it('answers 404 without MAP_PACK_DIR', async () => {
    const client = createClient(createApp(createDependencies({ MAP_PACK_DIR: undefined })))

    await client.get('/map-packs/manifest.json').expect(404)
  })
})

describe('GET /map-packs/{buildId}/{fileName}', () => {
  it('returns a byte range without authentication', async () => {
    const response = await supertest(app).get(FILE_ROUTE).set('Range', 'bytes=2-5').expect(206)

    expect(response.text).toBe('3456')
    expect(response.headers['content-range']).toBe('bytes 2-5/5000')
  })

  it('does not compress a range', async () => {
    const response = await supertest(app).get(FILE_ROUTE).set({ Range: 'bytes=0-3999', 'Accept-Encoding': 'gzip' })

    expect(response.headers['content-length']).toBe('4000')
  })

  it('answers 416 for a range after the end', async () => {
    await supertest(app).get(FILE_ROUTE).set('Range', 'bytes=5000-').expect(416)
  })

  it('answers 404 for a build that is not published', async () => {
    await supertest(app).get('/map-packs/build-0/sprite@2x.json').expect(404)
  })

  it.each(['build-1/..%2F..%2Foutside.txt', '..%2F/outside.txt', 'build-1/.hidden'])(
    'refuses the path %s',
    async (route) => {
      await supertest(app).get(`/map-packs/${route}`).expect(400)
    },
  )
})

describe('GET /map-packs/{buildId}/{fileName}/chunks/{chunkIndex}', () => {
  it('returns a chunk that an HTTP client inflates', async () => {
    const response = await supertest(app).get(`${FILE_ROUTE}/chunks/0`).expect('Content-Encoding', 'gzip')

    expect(response.body.toString()).toBe('first chunk')
  })

  it('answers a readable 404 for a chunk without a gzip copy', async () => {
    const response = await supertest(app).get(`${FILE_ROUTE}/chunks/1`).expect(404)

    expect(response.text).toContain('not_found')
  })

  it('refuses a chunkIndex that is not a number', async () => {
    await supertest(app).get(`${FILE_ROUTE}/chunks/first`).expect(400)
  })
})
