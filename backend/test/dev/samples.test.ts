import supertest from 'supertest'

import { createApp } from '@/app'
import { createListingImporter } from '@/importers/listingImporter'
import type { Valuation } from '@/schemas/valuationSchemas'

import { createDevApp } from '../../dev/createDevApp'
import { formatListingCsv } from '../../dev/listingCsv'
import { Random } from '../../dev/Random'
import { importSamples } from '../../dev/seeds/importSamples'
import { SAMPLE_VEHICLES } from '../../dev/seeds/sampleVehicles'
import { seedListings } from '../../dev/seeds/seedListings'
import { buildListings, PRIUS } from '../support/fixtures'
import { setUpBackend } from '../support/testBackend'

const { client, createDependencies, importListings, advanceClock } = setUpBackend()

const getDevStatus = async () => (await supertest(createDevApp(createDependencies())).get('/dev/status')).body

const importTwoSamples = () => {
  const csv = formatListingCsv(
    buildListings([
      { id: 'sample-1', year: 2001 },
      { id: 'sample-2', year: 2002 },
    ]),
  )
  return importSamples(createDependencies(), createListingImporter(), () => csv)
}

describe('sample listings', () => {
  it('value a 2014 Prius at 17,500 from 12 listings', async () => {
    await seedListings(createDependencies())

    const { body } = await client.get('/valuation', PRIUS)

    expect(body).toMatchObject({ medianGel: 17_500, listingCount: 12 })
  })

  it('value any year and engine of a sample model', async () => {
    await seedListings(createDependencies())
    const random = new Random(1)
    const vehicles = Array.from({ length: 100 }, () => random.pickItem(SAMPLE_VEHICLES))

    const { body } = await client.post('/valuation/batch', { vehicles })

    expect(body.valuations.filter(({ medianGel }: Valuation) => medianGel !== null)).toHaveLength(100)
  })

  it('are reported as samples', async () => {
    await importTwoSamples()

    expect(await getDevStatus()).toEqual({ listingSource: 'samples', listingCount: 2 })
  })

  it.each([
    [23, '2027-01-08T08:00:00.000Z'],
    [25, '2027-01-09T09:00:00.000Z'],
  ])('at a start %i hours later date from %s', async (hours, expectedTime) => {
    await importTwoSamples()
    advanceClock({ hours })

    await importTwoSamples()

    expect((await client.get('/valuation', PRIUS)).body.dataUpdatedAt).toBe(expectedTime)
  })

  it('are deleted by the first import', async () => {
    await importTwoSamples()
    await importListings([{}])

    expect(await getDevStatus()).toEqual({ listingSource: 'imported', listingCount: 1 })
  })

  it('are not added to imported listings', async () => {
    await importListings([{}])
    await importTwoSamples()

    expect(await getDevStatus()).toEqual({ listingSource: 'imported', listingCount: 1 })
  })
})

describe('CORS', () => {
  it.each([
    ['development', '*', createDevApp],
    ['production', undefined, createApp],
  ])('in %s allows the origin %s', async (_name, expectedOrigin, createEntryApp) => {
    const { headers } = await supertest(createEntryApp(createDependencies())).get('/health')

    expect(headers['access-control-allow-origin']).toBe(expectedOrigin)
  })
})
