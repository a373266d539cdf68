import { setUpBackend } from '../support/testBackend'

const { importListings, getListings } = setUpBackend()

describe('listing rows', () => {
  it.each([
    [{ price: 5001, currency: 'usd' }, { priceGel: 13_503 }],
    [{ price: 500, currency: 'USD' }, { priceGel: 1350 }],
    [
      { fuel: 'Electric', engineCc: 100 },
      { fuel: 'electric', engineCc: 0 },
    ],
    [{ id: '1001.0' }, { id: '1001' }],
    [{ fuel: 'hydrogen' }, { fuel: null }],
    [{ mileageKm: 99_999_999_999 }, { mileageKm: null }],
    [{ postedAt: '2030-01-01' }, { postedAt: '2027-01-08T08:00:00.000Z' }],
    [{ model: '"Prius ""\\N"", C"' }, { model: 'Prius "\\N", C' }],
  ])('stores %j as %j', async (row, expectedListing) => {
    await importListings([row], { usdRate: 2.7 })

    expect(await getListings()).toMatchObject([expectedListing])
  })

  it.each([
    [{ id: '' }, 'id is empty'],
    [{ id: '7.49E+07' }, 'id was rounded by a spreadsheet; format the column as text'],
    [{ model: '' }, 'model is empty'],
    [{ model: '---' }, 'model has no letter or digit'],
    [{ model: 'Prius, hybrid', url: 'https://example.com' }, 'row has more cells than the header'],
    [{ year: 0 }, 'year is outside 1900 to 2100'],
    [{ engineCc: '1.8' }, 'engineCc is in litres; expected cubic centimetres'],
    [{ engineCc: '2.0' }, 'engineCc is in litres; expected cubic centimetres'],
    [{ price: 0 }, 'price is a placeholder'],
    [{ price: 499, currency: 'USD' }, 'price is a placeholder'],
    [{ price: 1_111_111 }, 'price is a placeholder'],
    [{ price: 5_000_000_000 }, 'price exceeds 100000000 GEL'],
    [{ price: 'negotiable' }, 'price is not a non-negative number'],
    [{ currency: 'EUR' }, 'currency is not GEL or USD'],
    [{ customsCleared: 'soon' }, 'customsCleared is not true or false'],
    [{ postedAt: '01/02/2026' }, 'postedAt is not a date in the form 2026-01-31 or 31.01.2026'],
    [{ url: 'javascript:alert(1)' }, 'url is not an http or https address'],
  ])('skips %j and reports its line', async (row, reason) => {
    const report = await importListings([{}, row], { usdRate: 2.7 })

    expect(report).toMatchObject({ rowCount: 2, importedCount: 1, skipped: [{ reason, examples: [{ line: 3 }] }] })
  })
})
