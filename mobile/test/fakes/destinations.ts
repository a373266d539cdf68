/** A text that is shared before the app renders is the one that started it. */
const createFakeShareTarget = () => {
  let listener = null
  let initialText = null
  return {
    shareText: (text) => (listener ? listener(text) : void (initialText = text)),
    subscribeToShares: (nextListener) => {
      listener = nextListener
      if (initialText) {
        listener(initialText)
        initialText = null
      }
      return () => void (listener = null)
    },
    loadExtensionShare: jest.fn(),
  }
}

export const createDestinationsFakes = () => ({
  shareTarget: createFakeShareTarget(),
  fetchRedirect: jest.fn(async (_url: string): Promise<string | null> => null),
})
