import { PushRegistry } from '@/push/PushRegistry'

const createSignal = () => new AbortController().signal

describe('PushRegistry', () => {
  it('wakes every registration of one token and no other', async () => {
    const registry = new PushRegistry()
    const results = ['a', 'a', 'b'].map((pushToken) => registry.registerToken(pushToken, createSignal()))

    registry.wakeToken('a')
    registry.close()

    expect(await Promise.all(results)).toEqual([true, true, false])
  })

  it('keeps a new registration when the signal of a finished one aborts', async () => {
    const registry = new PushRegistry()
    const controller = new AbortController()
    registry.registerToken('a', controller.signal)
    registry.wakeToken('a')
    const result = registry.registerToken('a', createSignal())

    controller.abort()
    registry.wakeToken('a')

    expect(await result).toBe(true)
  })

  it('holds no registration after it closes', async () => {
    const registry = new PushRegistry()

    registry.close()

    expect(await registry.registerToken('a', createSignal())).toBe(false)
  })
})
