import { listingSortSchema } from '@/schemas/listingSchemas'

import { setUpBackend } from '../support/testBackend'

const { client, importListings, getListings, getListingIds, advanceClock } = setUpBackend()

describe('GET /listings', () => {
  it('returns every field of a listing', async () => {
    await importListings([{ postedAt: '2027-01-02T08:00:00Z', url: 'https://example.com/l1' }])

    expect(await getListings()).toEqual([
      {
        id: 'l1',
        make: 'Toyota',
        model: 'Prius',
        year: 2014,
        engineCc: 1800,
        priceGel: 17_500,
        mileageKm: 162_000,
        postedAt: '2027-01-02T08:00:00.000Z',
        url: 'https://example.com/l1',
        fuel: 'hybrid',
        customsCleared: true,
        steeringSide: 'left',
      },
    ])
  })

  it('returns null for unknown values', async () => {
    await importListings([{ fuel: '', mileageKm: 0, customsCleared: '', rightHandDrive: '' }])

    expect(await getListings()).toMatchObject([
      { fuel: null, mileageKm: null, customsCleared: null, steeringSide: null, url: null },
    ])
  })

  it.each([
    [{ make: 'HONDA' }, { make: 'Honda' }],
    [{ make: 'Toyota', model: 'RAV4' }, { model: 'RAV 4' }],
    [{ model: '328i' }, { make: 'BMW', model: '328' }],
    [{ yearFrom: 2015 }, { year: 2015 }],
    [{ yearTo: 2013 }, { year: 2013 }],
    [{ priceFrom: 20_000 }, { price: 20_000 }],
    [{ priceTo: 9000 }, { price: 9000 }],
    [{ ccFrom: 2000 }, { engineCc: 2000 }],
    [{ ccTo: 1500 }, { engineCc: 1500 }],
    [{ fuel: 'cng' }, { fuel: 'cng' }],
    [{ customsCleared: false }, { customsCleared: false }],
    [{ steeringSide: 'right' }, { rightHandDrive: true }],
  ])('filters by %j', async (query, listing) => {
    await importListings([{}, listing])

    expect(await getListingIds(query)).toEqual(['l2'])
  })

  it.each(["' OR 1=1 --", '%', 'a\0b'])('treats the make %j as text', async (make) => {
    await importListings([{}])

    expect(await getListingIds({ make })).toEqual([])
  })

  it('omits expired listings', async () => {
    await importListings([{}])
    advanceClock({ days: 31 })

    expect(await getListingIds()).toEqual([])
  })

  it.each([
    [undefined, ['l2', 'l1', 'l3']],
    ['priceAsc', ['l2', 'l3', 'l1']],
    ['priceDesc', ['l1', 'l3', 'l2']],
    ['yearDesc', ['l1', 'l2', 'l3']],
    ['mileageAsc', ['l3', 'l1', 'l2']],
  ])('orders by sort=%s', async (sort, expectedIds) => {
    await importListings([
      { price: 30_000, year: 2020, mileageKm: 90_000, postedAt: '2027-01-02' },
      { price: 10_000, year: 2015, mileageKm: '', postedAt: '2027-01-03' },
      { price: 20_000, year: 2010, mileageKm: 50_000, postedAt: '2027-01-01' },
    ])

    expect(await getListingIds({ sort })).toEqual(expectedIds)
  })

  it.each(listingSortSchema.options)('pages through tied listings with sort=%s', async (sort) => {
    await importListings([
      {},
      { mileageKm: '', engineCc: 1500 },
      { mileageKm: '', id: 'ა:3' },
      { mileageKm: '', price: 9000 },
    ])

    const { body: firstPage } = await client.get('/listings', { sort, limit: 2 })
    const { body: secondPage } = await client.get('/listings', { sort, limit: 2, cursor: firstPage.nextCursor })

    expect([...firstPage.listings, ...secondPage.listings]).toEqual(await getListings({ sort }))
  })

  it('has no cursor on a full last page', async () => {
    await importListings([{}, {}])

    const { body } = await client.get('/listings', { limit: 2 })

    expect(body.nextCursor).toBeNull()
  })

  it.each(['malformed', 'newest:1:l1', 'priceAsc:9999999999:l1', 'priceAsc:1:\0'])(
    'rejects the cursor %j for priceAsc',
    async (text) => {
      const { status } = await client.get('/listings', {
        sort: 'priceAsc',
        cursor: Buffer.from(text).toString('base64url'),
      })

      expect(status).toBe(400)
    },
  )

  it.each([{ limit: 101 }, { sort: 'random' }, { priceTo: 1e12 }, { customsCleared: 'maybe' }, { make: ['a', 'b'] }])(
    'rejects %j',
    async (query) => {
      const { status } = await client.get('/listings', query)

      expect(status).toBe(400)
    },
  )
})
