import { findLanAddress } from '../../dev/findLanAddress'

const LOOPBACK = { lo: [{ address: '127.0.0.1' }, { address: '::1' }] }

describe('findLanAddress', () => {
  it('prefers the home network to a container bridge', () => {
    const interfaces = { ...LOOPBACK, docker0: [{ address: '172.17.0.1' }], wlan0: [{ address: '192.168.1.20' }] }

    expect(findLanAddress(interfaces)).toBe('192.168.1.20')
  })

  it('returns localhost without a network', () => {
    expect(findLanAddress(LOOPBACK)).toBe('localhost')
  })
})
