import { createReleasedFakes } from '../support/releasedData'
import { flushPromises, startRuntime } from '../support/startRuntime'

jest.useFakeTimers()

const NOTICE_ID = '11111111-1111-4111-8111-111111111111'
const NEWS_ID = '22222222-2222-4222-8222-222222222222'

/** What each store holds after it has opened `fixtures/release-1.0.*`. */
const EXPECTED_STATES = {
  storageHealth: { hasDamagedRow: false, hasUnloadedFeature: false },
  settings: { language: 'ka', mileageUnit: 'mi', distanceUnit: 'km' },
  entitlement: { isSubscribed: true, usedFreeDrive: true, entitlement: { plan: 'yearly' } },
  garage: {
    vehicles: [
      {
        vin: 'JTDKN3DU6E1800001',
        make: 'Toyota',
        model: 'Prius',
        mileage: 101_000,
        mileageUnit: 'mi',
        isPrimary: true,
      },
      { frameNo: 'GE6-1234567', year: 2009, engineCc: 1300, fuel: 'petrol', steeringSide: 'right', mileage: null },
    ],
  },
  valuation: {
    valuations: {
      'prius["Toyota","Prius",2014,1800]': { medianGel: 17_500, priceSampleGel: [15_000, 17_500, 21_000] },
    },
    histories: { 'prius["Toyota","Prius",2014,1800]': [{ medianGel: 18_100 }, { medianGel: 17_500 }] },
  },
  mapPack: {
    installed: { manifest: { buildId: 'build-1' }, hasStreetNames: false },
    download: { target: { manifest: { buildId: 'build-2' } }, receivedBytes: 4, totalBytes: 8 },
  },
  places: {
    places: [
      { kind: 'home', coordinate: { lat: 41.7151, lon: 44.8271 } },
      { kind: 'custom', label: 'ბებია', detail: 'Kutaisi' },
    ],
    recentDestinations: [{ label: 'Batumi', coordinate: { lat: 41.6509, lon: 41.636 } }],
  },
  guidanceSettings: { voice: 'male', isMuted: true, hasSeenDriveNotice: true },
  trip: {
    trip: { destination: { label: 'Vake Park', coordinate: { lat: 41.709, lon: 44.8 } } },
    guidance: { distanceM: 250, odometerM: 750, route: { distanceM: 1000, hazards: [{ type: 'speedCamera' }] } },
  },
  carScreen: { hasSeenSignsNotice: true },
  parking: { spot: { note: 'Level -2', position: { location: { lat: 41.7, lon: 44.8 }, accuracyM: 6.5 } } },
  scans: {
    scans: [
      {
        vehicleId: 'prius',
        verdict: 'caution',
        codes: { stored: ['P0420'], pending: [], permanent: null },
        readiness: { complete: ['misfire'], incomplete: ['catalyst'] },
        counters: { distanceSinceClear: { value: 1200 } },
        odometerKm: 162_500,
        listingMileage: 100_000,
      },
    ],
  },
  obdConnection: { lastAdapter: { transport: 'wifi', host: '192.168.0.10', port: 35_000 } },
  deadlines: {
    deadlines: [
      { vehicleId: 'fit', type: 'oil', dueDate: '2026-12-20', note: 'Масло 0W-20', isDone: true },
      { vehicleId: 'prius', type: 'inspection', dueDate: '2027-03-01', reminderDays: [7, 1], isDone: false },
    ],
  },
  qrCards: {
    cards: [{ vehicleId: 'prius', url: 'https://api.example.com/qr/V1StGXR8_Z5jdHi6B-myT', status: 'paused' }],
  },
  notices: {
    qrNotices: [{ vehicleId: 'prius', reason: 'lightsOn', sentAt: '2026-12-09T21:30:00.000Z' }],
    news: [{ texts: { ka: { title: 'ახალი რუკა' }, en: { title: 'New map' }, ru: { title: 'Новая карта' } } }],
    readIds: new Set([NOTICE_ID]),
  },
  documents: {
    documents: [{ vehicleId: 'prius', type: 'registration', photoPath: 'photo.jpg' }],
    photoUris: new Map([['photo.jpg', 'file:///container/photo.jpg']]),
  },
  customs: { estimates: [{ importDate: '2026-12-31', totalTetri: 963_500, rateTableVersion: '2026.1' }] },
  wallet: { assumptions: { usdRate: 2.75, freightUsd: 1950, repairUsd: 1500 } },
  priceIndex: { index: { points: [{ month: '2011-01', value: 100.5 }] } },
  auction: { histories: [{ vin: 'JTDKN3DU6E1800001', records: [{ primaryDamage: 'FRONT END', priceUsd: 3150 }] }] },
}

describe('the data of release 1.0', () => {
  let context

  beforeAll(async () => {
    context = await startRuntime(await createReleasedFakes())
    const { garage, valuation } = context.stores
    await valuation.getState().loadHistory(garage.getState().vehicles[0])
  })

  it.each(Object.entries(EXPECTED_STATES))('fills the store %s', (storeName, expectedState) => {
    expect(context.stores[storeName].getState()).toMatchObject(expectedState)
  })

  it('continues the notice feed as the same install', async () => {
    const { fakes } = await startRuntime(await createReleasedFakes())

    fakes.connectivity.setOnline(true)
    await flushPromises()

    expect(fakes.server.listRequests('GET /notices')[0]).toMatchObject({
      params: { afterQrNoticeId: NOTICE_ID, afterNewsId: NEWS_ID },
      config: { headers: { Authorization: 'Bearer 3f2b8c1e-5a47-4d09-9b6e-7c1d2e3f4a5b' } },
    })
  })
})
