import type { ListingCsvRow } from '../../dev/listingCsv'

export const INSTALL_ID = '3f2b8c1e-5a47-4d09-9b6e-7c1d2e3f4a5b'
export const PUBLIC_BASE_URL = 'https://api.example.com'
export const START_TIME = new Date('2027-01-08T08:00:00.000Z')

/** The vehicle that a default listing matches. */
export const PRIUS = { make: 'Toyota', model: 'Prius', year: 2014, cc: 1800 }

/** Ids run from l1. Mileages differ, so that no row is a repost unless a test makes it one. */
export const buildListings = (overrides: Partial<ListingCsvRow>[]): ListingCsvRow[] =>
  overrides.map((override, index) => ({
    id: `l${index + 1}`,
    make: 'Toyota',
    model: 'Prius',
    year: 2014,
    engineCc: 1800,
    fuel: 'hybrid',
    mileageKm: 162_000 + index,
    price: 17_500,
    currency: 'GEL',
    customsCleared: true,
    rightHandDrive: false,
    postedAt: '',
    url: '',
    ...override,
  }))
