import { importSales } from '../support/auctionSales'
import { setUpBackend } from '../support/testBackend'

const backend = setUpBackend()
const { client, importListings, advanceClock } = backend

/** Three listings around `medianGel`. */
const buildPool = (medianGel, fields = {}) =>
  [-500, 0, 900].map((offsetGel) => ({ ...fields, price: medianGel + offsetGel }))

const buildSales = (pricesUsd, fields = {}) =>
  pricesUsd.map((priceUsd, index) => ({ ...fields, vin: `JTDKN3DU6E180000${index}`, priceUsd }))

describe('GET /wallet/local', () => {
  const getModels = async (budgetGel = 20_000) => (await client.get('/wallet/local', { budgetGel }).expect(200)).body

  it('lists the years whose median fits, newest first', async () => {
    await importListings([
      ...buildPool(15_000, { year: 2013 }),
      ...buildPool(20_000),
      ...buildPool(20_100, { year: 2015 }),
    ])

    expect(await getModels()).toEqual([
      {
        make: 'Toyota',
        model: 'Prius',
        years: [
          { year: 2014, medianGel: 20_000, listingCount: 3 },
          { year: 2013, medianGel: 15_000, listingCount: 3 },
        ],
      },
    ])
  })

  it('ranks a model near the budget above a far cheaper one', async () => {
    await importListings([...buildPool(5000, { model: 'Aqua' }), ...buildPool(19_000)])

    expect((await getModels()).map(({ model }) => model)).toEqual(['Prius', 'Aqua'])
  })

  it.each([
    ['Mercedes-Benz', 'E 350', 'E-Class'],
    ['BMW', '328', '3 Series'],
    ['Lexus', 'RX 450', 'RX'],
  ])('names %s %s by its family, which finds the same listings', async (make, model, expectedName) => {
    await importListings(buildPool(19_000, { make, model }))

    expect((await getModels())[0].model).toBe(expectedName)
    expect(await backend.getListings({ make, model: expectedName })).toHaveLength(3)
  })

  it('ignores prices before customs', async () => {
    await importListings(buildPool(9000, { customsCleared: false }))

    expect(await getModels()).toEqual([])
  })

  it('ignores a year with fewer than 3 listings', async () => {
    await importListings(buildPool(19_000).slice(1))

    expect(await getModels()).toEqual([])
  })

  it('ignores expired listings', async () => {
    await importListings(buildPool(19_000))
    advanceClock({ days: 31 })

    expect(await getModels()).toEqual([])
  })
})

describe('GET /wallet/auction', () => {
  const FIVE_PRICES_USD = [1500, 2000, 2400, 2900, 6000]
  const getVariants = async (query = {}) => {
    const response = await client
      .get('/wallet/auction', { budgetGel: 20_000, maxBidUsd: 4000, yearFrom: 2013, ...query })
      .expect(200)
    return response.body.flatMap(({ variants }) => variants)
  }

  it('gives the median bid beside the local median', async () => {
    await importListings(buildPool(19_000))
    await importSales(backend, buildSales(FIVE_PRICES_USD))

    expect(await getVariants()).toEqual([
      { year: 2014, engineCc: 1800, fuel: 'hybrid', typicalBidUsd: 2400, saleCount: 5, localMedianGel: 19_000 },
    ])
  })

  it.each([
    ['fewer than 5 sales', buildSales(FIVE_PRICES_USD.slice(1))],
    ['sales over a year old', buildSales(FIVE_PRICES_USD, { saleDate: '2025-12-01' })],
  ])('gives no typical bid from %s', async (_title, sales) => {
    await importListings(buildPool(19_000))
    await importSales(backend, sales)

    expect(await getVariants()).toMatchObject([{ engineCc: 1800, typicalBidUsd: null }])
  })

  it.each([
    ['electric', 26_000],
    ['hybrid', 19_000],
  ])('takes the local median of a %s variant from listings of its own kind', async (fuel, expectedGel) => {
    await importListings([...buildPool(19_000), ...buildPool(26_000, { fuel: 'electric' })])
    await importSales(backend, buildSales(FIVE_PRICES_USD, { fuel }))

    expect(await getVariants()).toMatchObject([{ fuel, localMedianGel: expectedGel }])
  })

  it('leaves out a variant whose typical bid is too high', async () => {
    await importListings(buildPool(19_000))
    await importSales(backend, buildSales(FIVE_PRICES_USD))

    expect(await getVariants({ maxBidUsd: 2399 })).toEqual([])
  })

  it('leaves out a model that is sold locally with right-hand drive', async () => {
    await importListings(buildPool(19_000, { rightHandDrive: true }))

    expect(await getVariants()).toEqual([])
  })
})
