import { classifySite } from '../../../mapPack/search/classifySite'

describe('classifySite', () => {
  it.each([
    ['a railway station with an IATA code', { railway: 'station', iata: 'XXX' }, 'railwayStation'],
    ['a shop with a payment terminal', { shop: 'supermarket', amenity: 'payment_terminal' }, 'grocery'],
    ['the bus stop of an airport', { highway: 'bus_stop', name: 'თბილისის აეროპორტი' }, 'airport'],
  ])('classifies %s', (_, tags, expectedCategory) => {
    expect(classifySite(tags).category).toBe(expectedCategory)
  })

  it.each([{ amenity: 'bench' }, { shop: 'vacant' }, { historic: 'no' }])('returns null for %j', (tags) => {
    expect(classifySite(tags)).toBeNull()
  })

  it.each([
    [{ aeroway: 'aerodrome' }, 20],
    [{ aeroway: 'aerodrome', iata: 'TBS' }, 62],
    [{ aeroway: 'aerodrome', iata: 'TBS', wikidata: 'Q1' }, 74],
  ])('gives %j the importance %i', (tags, expectedImportance) => {
    expect(classifySite(tags).importance).toBe(expectedImportance)
  })
})
