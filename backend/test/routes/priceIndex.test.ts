import { findPriceIndex, savePriceIndex } from '@/models/PriceIndex'

import { setUpBackend } from '../support/testBackend'

const { client, createDependencies } = setUpBackend()
const { database } = createDependencies()

// Read before the first test, because each test starts with empty tables.
let migratedPoints
beforeAll(async () => {
  migratedPoints = await findPriceIndex(database)
})

describe('price index', () => {
  it('is filled from January 2011 in a new database', () => {
    expect([migratedPoints[0], migratedPoints[190]]).toEqual([
      { month: '2011-01', value: 100.93 },
      { month: '2026-11', value: 95.39 },
    ])
  })

  it('serves added and revised months in order', async () => {
    await savePriceIndex(database, [{ month: '2011-02', value: 101 }])
    await savePriceIndex(database, [
      { month: '2011-01', value: 100.93 },
      { month: '2011-02', value: 102.04 },
    ])

    expect((await client.get('/index').expect(200)).body).toEqual([
      { month: '2011-01', value: 100.93 },
      { month: '2011-02', value: 102.04 },
    ])
  })
})
