import { PRIUS } from '../support/fixtures'
import { setUpBackend } from '../support/testBackend'

const { client, importListings, getListings, advanceClock } = setUpBackend()

const getValuation = async (overrides = {}) =>
  (await client.get('/valuation', { ...PRIUS, ...overrides }).expect(200)).body

describe('GET /valuation', () => {
  it('returns the statistics of the matching listings', async () => {
    await importListings([{ price: 21_000 }, { price: 15_000 }, { price: 17_000 }])
    advanceClock({ hours: 1 })

    expect(await getValuation()).toEqual({
      medianGel: 17_000,
      listingCount: 3,
      computedAt: '2027-01-08T09:00:00.000Z',
      lowerQuartileGel: 16_000,
      upperQuartileGel: 19_000,
      priceSampleGel: [15_000, 17_000, 21_000],
      dataUpdatedAt: '2027-01-08T08:00:00.000Z',
      isDataStale: false,
      filters: { yearFrom: 2013, yearTo: 2015, ccFrom: 1620, ccTo: 1980 },
    })
  })

  it('has no median for fewer than 3 listings', async () => {
    await importListings([{}, {}])

    expect(await getValuation()).toMatchObject({ medianGel: null, lowerQuartileGel: null, listingCount: 2 })
  })

  it.each([
    { year: 2013 },
    { year: 2015 },
    { engineCc: 1620 },
    { engineCc: 1980 },
    { customsCleared: '' },
    { rightHandDrive: true },
  ])('counts a listing with %j', async (listing) => {
    await importListings([listing])

    expect(await getValuation()).toMatchObject({ listingCount: 1 })
  })

  it.each([
    { year: 2012 },
    { year: 2016 },
    { engineCc: 1619 },
    { engineCc: 1981 },
    { customsCleared: false },
    { model: 'Prius C' },
    { make: 'Honda' },
  ])('does not count a listing with %j', async (listing) => {
    await importListings([listing])

    expect(await getValuation()).toMatchObject({ listingCount: 0 })
  })

  it.each([{ cc: undefined }, { cc: 0 }])('skips the engine filter for %p', async (vehicle) => {
    await importListings([{ engineCc: 0 }, { engineCc: 3000 }])

    expect(await getValuation(vehicle)).toMatchObject({ listingCount: 2, filters: { ccFrom: null, ccTo: null } })
  })

  it('matches variants to their model family', async () => {
    await importListings(['E 200', 'E 250 4MATIC', 'C 200'].map((model) => ({ make: 'Mercedes-Benz', model })))

    expect(await getValuation({ make: 'mercedes', model: 'E-Class' })).toMatchObject({ listingCount: 2 })
  })

  it.each([
    [29, 2],
    [30, 1],
  ])('after %i days without one of two listings counts %i', async (dayCount, listingCount) => {
    await importListings([{}, {}])
    advanceClock({ hours: 24 })
    await importListings([{}])
    advanceClock({ hours: (dayCount - 1) * 24 })

    expect(await getValuation()).toMatchObject({ listingCount })
  })

  it('keeps the value and reports the date when the feed stalls', async () => {
    await importListings([{}, {}, {}])
    advanceClock({ days: 4 })

    expect(await getValuation()).toMatchObject({
      medianGel: 17_500,
      isDataStale: true,
      dataUpdatedAt: '2027-01-08T08:00:00.000Z',
    })
  })

  it('gives each of several simultaneous requests its own value', async () => {
    const years = [2005, 2008, 2011, 2014, 2017, 2020]
    await importListings(years.map((year) => ({ year, price: year * 10 })))

    const valuations = await Promise.all(years.map((year) => getValuation({ year })))

    expect(valuations.map(({ priceSampleGel }) => priceSampleGel)).toEqual(years.map((year) => [year * 10]))
  })

  it('answers from an import as soon as it has committed', async () => {
    await getValuation()

    await importListings([{}])

    expect(await getValuation()).toMatchObject({ listingCount: 1 })
  })

  it.each(['\u0000', '"}]', '\\'])('runs the shared query for the model %j', async (model) => {
    expect(await getValuation({ model })).toMatchObject({ listingCount: 0 })
  })

  it('reports stale data before the first import', async () => {
    expect(await getValuation()).toMatchObject({ medianGel: null, isDataStale: true, dataUpdatedAt: null })
  })

  it('returns filters that select its pool from /listings', async () => {
    await importListings([
      { price: 15_000 },
      { price: 16_000, customsCleared: '' },
      { customsCleared: false },
      { year: 2010 },
      { engineCc: 1500 },
    ])
    const { filters, priceSampleGel } = await getValuation()

    const listings = await getListings({
      make: 'Toyota',
      model: 'Prius',
      ...filters,
      customsCleared: true,
      sort: 'priceAsc',
    })

    expect(listings.map(({ priceGel }) => priceGel)).toEqual(priceSampleGel)
  })

  it.each([
    ['make', undefined],
    ['model', ' '],
    ['year', '2014.5'],
    ['year', ''],
    ['cc', -1],
    ['fuel', 'steam'],
  ])('rejects %s=%p and names the parameter', async (parameter, value) => {
    const { body } = await client.get('/valuation', { ...PRIUS, [parameter]: value }).expect(400)

    expect(body.error).toEqual({ code: 'invalid_request', message: expect.stringContaining(`${parameter}:`) })
  })
})

describe('GET /valuation for a model that is sold both electric and with an engine', () => {
  const KONA = { make: 'Hyundai', model: 'Kona', year: 2020 }

  beforeEach(() =>
    importListings([
      { ...KONA, fuel: 'petrol', engineCc: 2000, price: 30_000 },
      { ...KONA, fuel: 'petrol', engineCc: 0, price: 31_000 },
      { ...KONA, fuel: 'electric', engineCc: 2000, price: 45_000 },
      { ...KONA, model: 'Kona Electric', fuel: 'electric', engineCc: 0, price: 46_000 },
    ]),
  )

  it.each([
    [{ fuel: 'electric', cc: undefined }, [45_000, 46_000]],
    [{ fuel: 'electric', cc: 2000 }, [45_000, 46_000]],
    [{ fuel: 'petrol', cc: 2000 }, [30_000]],
    [{ fuel: 'lpg', cc: undefined }, [30_000]],
  ])('values %j from the prices %j', async (engine, expectedPricesGel) => {
    const { priceSampleGel } = await getValuation({ ...KONA, ...engine })

    expect(priceSampleGel).toEqual(expectedPricesGel)
  })

  it('returns the fuel among the filters of an electric vehicle', async () => {
    const { filters } = await getValuation({ ...KONA, fuel: 'electric' })

    expect(filters).toEqual({ yearFrom: 2019, yearTo: 2021, ccFrom: null, ccTo: null, fuel: 'electric' })
  })
})

describe('POST /valuation/batch', () => {
  it('returns valuations in request order', async () => {
    await importListings([{}, {}, {}, { model: 'Camry' }])

    const { body } = await client.post('/valuation/batch', { vehicles: [{ ...PRIUS, model: 'Camry' }, PRIUS] })

    expect(body.valuations).toMatchObject([{ listingCount: 1 }, { listingCount: 3 }])
  })

  it.each([
    [100, 200],
    [101, 400],
  ])('answers %i vehicles with status %i', async (vehicleCount, expectedStatus) => {
    const { status } = await client.post('/valuation/batch', { vehicles: Array(vehicleCount).fill(PRIUS) })

    expect(status).toBe(expectedStatus)
  })

  it('names the index of an invalid vehicle', async () => {
    const { body } = await client.post('/valuation/batch', { vehicles: [PRIUS, { ...PRIUS, year: 14 }] })

    expect(body.error.message).toContain('vehicles.1.year')
  })
})
