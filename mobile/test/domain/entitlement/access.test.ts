import {
  getAddVehicleAccess,
  getDeadlineAccess,
  getPaidFeatureAccess,
  getStartTripAccess,
  getVehicleAccess,
} from '@/domain/entitlement/access'

const FREE = { isSubscribed: false, usedFreeDrive: false }
const SUBSCRIBER = { ...FREE, isSubscribed: true }

describe('getPaidFeatureAccess', () => {
  it('is full for a subscriber', () => {
    expect(getPaidFeatureAccess(SUBSCRIBER)).toBe('full')
  })

  it('is locked for a free user', () => {
    expect(getPaidFeatureAccess(FREE)).toBe('locked')
  })

  it('is read-only for a free user who has stored data', () => {
    expect(getPaidFeatureAccess(FREE, true)).toBe('readOnly')
  })
})

describe('getAddVehicleAccess', () => {
  it('lets a free user add the first vehicle', () => {
    expect(getAddVehicleAccess(FREE, 0)).toBe('full')
  })

  it('locks the second vehicle for a free user', () => {
    expect(getAddVehicleAccess(FREE, 1)).toBe('locked')
  })

  it('sets no limit for a subscriber', () => {
    expect(getAddVehicleAccess(SUBSCRIBER, 200)).toBe('full')
  })
})

describe('getVehicleAccess', () => {
  it('is full for the primary vehicle of a free user', () => {
    expect(getVehicleAccess(FREE, { isPrimary: true })).toBe('full')
  })

  it('is read-only for an extra vehicle of a free user', () => {
    expect(getVehicleAccess(FREE, { isPrimary: false })).toBe('readOnly')
  })

  it('is full for an extra vehicle of a subscriber', () => {
    expect(getVehicleAccess(SUBSCRIBER, { isPrimary: false })).toBe('full')
  })
})

describe('getDeadlineAccess', () => {
  it.each(['inspection', 'gas_cylinder'])('lets a free user set %s for the primary vehicle', (type) => {
    expect(getDeadlineAccess(FREE, { isPrimary: true }, type)).toBe('full')
  })

  it.each(['insurance', 'oil', 'tyres'])('locks %s for a free user', (type) => {
    expect(getDeadlineAccess(FREE, { isPrimary: true }, type)).toBe('locked')
  })

  it('is read-only for an extra vehicle of a free user', () => {
    expect(getDeadlineAccess(FREE, { isPrimary: false }, 'inspection')).toBe('readOnly')
  })

  it('is full for a subscriber', () => {
    expect(getDeadlineAccess(SUBSCRIBER, { isPrimary: false }, 'oil')).toBe('full')
  })
})

describe('getStartTripAccess', () => {
  it('gives a free user the first drive', () => {
    expect(getStartTripAccess(FREE)).toBe('full')
  })

  it('locks the second drive for a free user', () => {
    expect(getStartTripAccess({ ...FREE, usedFreeDrive: true })).toBe('locked')
  })

  it('sets no limit for a subscriber', () => {
    expect(getStartTripAccess({ ...SUBSCRIBER, usedFreeDrive: true })).toBe('full')
  })
})
