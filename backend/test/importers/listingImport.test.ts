import { formatListingCsv } from '../../dev/listingCsv'
import { buildListings, PRIUS } from '../support/fixtures'
import { setUpBackend } from '../support/testBackend'

const SAME_CAR = { mileageKm: 150_000 }

const { client, importFile, importListings, getListings, getListingIds, advanceClock } = setUpBackend()

describe('listing import', () => {
  it('changes nothing when repeated', async () => {
    await importListings([{}, SAME_CAR, SAME_CAR])
    const expectedListings = await getListings()
    advanceClock({ days: 1 })

    await importListings([{}, SAME_CAR, SAME_CAR])

    expect(await getListings()).toEqual(expectedListings)
  })

  it('updates a listing by its id', async () => {
    await importListings([{ price: 17_500 }])
    await importListings([{ price: 16_000 }])

    expect(await getListings()).toMatchObject([{ id: 'l1', priceGel: 16_000 }])
  })

  it('keeps listings that a later file lacks', async () => {
    await importListings([{}, {}])
    await importListings([{}])

    expect(await getListingIds()).toEqual(['l2', 'l1'])
  })

  it('keeps the last row of a repeated id', async () => {
    await importListings([
      { id: 'a', price: 17_500 },
      { id: 'a', price: 16_000 },
    ])

    expect(await getListings()).toMatchObject([{ priceGel: 16_000 }])
  })

  it('keeps the newest of several reposts', async () => {
    await importListings(['2027-01-01', '2027-01-03', '2027-01-02'].map((postedAt) => ({ ...SAME_CAR, postedAt })))

    expect(await getListingIds()).toEqual(['l2'])
  })

  it('recognises a repost in a later file at another USD rate', async () => {
    await importListings([{ id: 'old', currency: 'USD' }], { usdRate: 2.7 })
    await importListings([{ id: 'new', currency: 'USD' }], { usdRate: 2.8 })

    expect(await getListingIds()).toEqual(['new'])
  })

  it('deletes a stored listing that has become a repost', async () => {
    await importListings([SAME_CAR, { ...SAME_CAR, price: 19_000 }])
    await importListings([SAME_CAR, SAME_CAR])

    expect(await getListingIds()).toEqual(['l1'])
  })

  it('reports each skipped row', async () => {
    const onSkippedRow = jest.fn()

    await importListings([SAME_CAR, { price: 1 }, SAME_CAR], { onSkippedRow })

    expect(onSkippedRow.mock.calls.flat()).toEqual([
      { line: 3, reason: 'price is a placeholder', value: '1' },
      { line: 4, reason: 'repost of another row', value: 'l3' },
    ])
  })

  it('serialises concurrent imports', async () => {
    await Promise.all([importListings([{ id: 'a' }]), importListings([{ id: 'b' }])])

    expect(await getListingIds()).toHaveLength(1)
  })

  it('answers every search during imports from one complete version', async () => {
    await importListings([{}, {}, {}])
    let isImporting = true
    const imports = Promise.all([1, 2, 3].map(() => importListings([{}, {}, {}]))).finally(() => (isImporting = false))

    const listingCounts = new Set()
    while (isImporting) {
      const responses = await Promise.all([
        client.get('/listings'),
        client.get('/listings/summary'),
        client.get('/valuation', PRIUS),
      ])
      responses.forEach(({ body }) => listingCounts.add(body.listingCount ?? body.listings?.length))
    }
    await imports

    expect([...listingCounts]).toEqual([3])
  })

  it('requires a rate for USD prices', async () => {
    await expect(importListings([{}, { currency: 'USD' }])).rejects.toThrow('Line 3 has a USD price. Pass --usd-rate')
  })

  it('stores nothing from a file that fails at its end', async () => {
    const validCsv = formatListingCsv(buildListings(Array(2000).fill({})))

    await expect(importFile(`${validCsv}"unclosed`)).rejects.toThrow('not valid CSV')

    expect(await getListingIds()).toEqual([])
  })

  it('names the cause when no row is valid', async () => {
    await expect(importListings([{ currency: 'EUR' }])).rejects.toThrow('currency is not GEL or USD: line 2 ("EUR")')
  })

  it('does not count a file without rows as an update', async () => {
    await expect(importListings([])).rejects.toThrow('no valid row')

    const { body } = await client.get('/valuation', PRIUS)

    expect(body.dataUpdatedAt).toBeNull()
  })
})
