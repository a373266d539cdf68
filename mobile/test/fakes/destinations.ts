import { createBufferedEmitter } from './createBufferedEmitter'

const createFakeShareTarget = () => {
  const shares = createBufferedEmitter()
  return { shareText: shares.emit, subscribeToShares: shares.subscribe, loadExtensionShare: jest.fn() }
}

export const createDestinationsFakes = () => ({
  shareTarget: createFakeShareTarget(),
  fetchRedirect: jest.fn(async (_url: string): Promise<string | null> => null),
})
