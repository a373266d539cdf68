import fc from 'fast-check'

import { setUpBackend } from '../support/testBackend'

const { client, importListings, advanceClock } = setUpBackend()

const getSummary = async (query = {}) => (await client.get('/listings/summary', query).expect(200)).body

describe('GET /listings/summary', () => {
  it('returns the count, the median and the histogram', async () => {
    await importListings([10_010, 11_020, 12_030, 13_040].map((price) => ({ price })))

    expect(await getSummary()).toEqual({
      listingCount: 4,
      medianGel: 11_525,
      histogram: { fromGel: 10_000, toGel: 13_300, counts: [1, 0, 0, 1, 0, 0, 1, 0, 0, 0, 1] },
    })
  })

  it('has no statistics without listings', async () => {
    expect(await getSummary()).toEqual({ listingCount: 0, medianGel: null, histogram: null })
  })

  it('omits listings that have expired since the last import', async () => {
    await importListings([{}, { price: 9050 }])
    advanceClock({ days: 20 })
    await importListings([{}])
    advanceClock({ days: 11 })

    expect(await getSummary()).toMatchObject({ listingCount: 1 })
  })

  it('accepts the largest price bound', async () => {
    await importListings([{}])

    expect(await getSummary({ priceTo: 2 ** 31 - 1 })).toMatchObject({ listingCount: 1 })
  })

  it('gives the same count and median from the rollup as from the listings', async () => {
    const price = fc.integer({ min: 10_000, max: 10_900 })
    const year = fc.integer({ min: 2012, max: 2015 })
    const engineCc = fc.constantFrom(1500, 1800)
    const make = fc.constantFrom('Toyota', 'Honda')
    await importListings(fc.sample(fc.record({ make, price, year, engineCc, customsCleared: fc.boolean() }), 200))
    const filtersArbitrary = fc.record(
      { make, priceFrom: price, priceTo: price, yearFrom: year, ccTo: engineCc, customsCleared: fc.boolean() },
      { requiredKeys: [], noNullPrototype: true },
    )

    await fc.assert(
      fc.asyncProperty(filtersArbitrary, async (filters) => {
        const { listingCount, medianGel } = await getSummary({ ...filters, model: 'Prius' })

        expect(await getSummary(filters)).toMatchObject({ listingCount, medianGel })
      }),
      { numRuns: 60 },
    )
  })
})
