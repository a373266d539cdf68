/** Call it at module scope in a test file that renders. It fails each test during which React logs an error. */
export const setUpRendering = () => {
  // Navigators, lists and animations update their state from timers, which must not fire between the steps of a test.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'] })

  const logError = jest.spyOn(console, 'error')
  beforeEach(() => void logError.mockClear())
  afterEach(() => expect(logError).not.toHaveBeenCalled())
}
