export const PRIUS = {
  vin: 'JTDKN3DU6E1800001',
  frameNo: null,
  make: 'Toyota',
  model: 'Prius',
  year: 2014,
  engineCc: 1800,
  fuel: 'hybrid',
  mileage: 162_000,
  mileageUnit: 'km',
  steeringSide: 'left',
  bodyType: 'hatchback',
}

export const FORESTER = {
  ...PRIUS,
  vin: null,
  make: 'Subaru',
  model: 'Forester',
  engineCc: 2500,
  fuel: 'petrol',
  bodyType: 'suv',
}

export const VALUATION = {
  medianGel: 17_500,
  listingCount: 12,
  computedAt: new Date('2027-01-08T09:12:00').toISOString(),
  lowerQuartileGel: 16_200,
  upperQuartileGel: 18_900,
  priceSampleGel: [15_000, 17_500, 21_000],
  dataUpdatedAt: '2027-01-08T03:00:00.000Z',
  isDataStale: false,
  filters: { yearFrom: 2013, yearTo: 2015, ccFrom: 1620, ccTo: 1980 },
}

/** Makes the fake server answer every vehicle with VALUATION, amended by `changes`. */
export const serveValuation = (server, changes = {}) =>
  server.setHandler('POST /valuation/batch', ({ body }) => ({
    body: { valuations: body.vehicles.map(() => ({ ...VALUATION, ...changes })) },
  }))
