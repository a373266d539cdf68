import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { keepDeviceAwake } from '@/adapters/screenLock/keepDeviceAwake'

jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }))

describe('keepDeviceAwake', () => {
  it('keeps the lock of another caller', () => {
    const activeTags = new Set()
    activateKeepAwakeAsync.mockImplementation(async (tag) => activeTags.add(tag))
    deactivateKeepAwake.mockImplementation(async (tag) => activeTags.delete(tag))
    keepDeviceAwake()
    const releaseSecondLock = keepDeviceAwake()

    releaseSecondLock()

    expect(activeTags.size).toBe(1)
  })
})
