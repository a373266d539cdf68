import { importSales, SALE } from '../support/auctionSales'
import { setUpBackend } from '../support/testBackend'

const backend = setUpBackend()

const requestRecords = (vin) => backend.client.sendRequest('get', '/auction/{vin}', { vin })
const getRecords = async (vin = SALE.vin) => (await requestRecords(vin).expect(200)).body

describe('GET /auction/{vin}', () => {
  it('returns the imported fields of a sale', async () => {
    await importSales(backend, [{}])

    expect(await getRecords()).toEqual([
      {
        saleDate: '2026-11-05',
        auction: 'Copart',
        primaryDamage: 'FRONT END',
        secondaryDamage: null,
        odometerMiles: 98_000,
        title: 'SALVAGE',
        priceUsd: 3000,
      },
    ])
  })

  it('lists the sales of several imports, newest first', async () => {
    await importSales(backend, [{ saleDate: '01.01.2019' }])
    await importSales(backend, [{}])

    expect((await getRecords()).map(({ saleDate }) => saleDate)).toEqual(['2026-11-05', '2019-01-01'])
  })

  it('accepts a lower-case VIN', async () => {
    await importSales(backend, [{}])

    expect(await getRecords(SALE.vin.toLowerCase())).toHaveLength(1)
  })

  it('returns an empty list for an unknown VIN', async () => {
    expect(await getRecords()).toEqual([])
  })

  it('rejects a frame number', async () => {
    expect((await requestRecords('NHW20-1234567')).status).toBe(400)
  })

  it('keeps the VIN out of the log', async () => {
    await getRecords()

    expect(backend.logLines.map((line) => JSON.parse(line).route)).toEqual(['/auction/:vin'])
    expect(backend.logLines.join()).not.toContain(SALE.vin)
  })
})

describe('auction import', () => {
  it('replaces a stored sale with the same VIN and date', async () => {
    await importSales(backend, [{}])
    await importSales(backend, [{ priceUsd: 3100 }])

    expect(await getRecords()).toMatchObject([{ priceUsd: 3100 }])
  })

  it('keeps the last of repeated rows', async () => {
    await importSales(backend, [{}, {}, { priceUsd: 3200 }])

    expect(await getRecords()).toMatchObject([{ priceUsd: 3200 }])
  })

  it.each([0, 1, 999_999, ''])('stores the odometer reading %p as unknown', async (odometerMiles) => {
    await importSales(backend, [{ odometerMiles }])

    expect(await getRecords()).toMatchObject([{ odometerMiles: null }])
  })

  it('reads a price with a dollar sign', async () => {
    await importSales(backend, [{ priceUsd: '"$3,150.00"' }])

    expect(await getRecords()).toMatchObject([{ priceUsd: 3150 }])
  })

  it('reports a row with an invalid VIN by line', async () => {
    const report = await importSales(backend, [{}, { vin: 'JTDKN3DU' }])

    expect(report.skipped).toMatchObject([
      { reason: expect.stringContaining('vin is not 17'), examples: [{ line: 3 }] },
    ])
  })
})
