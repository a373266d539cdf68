import { act, renderHook } from '@testing-library/react-native'
import { useMapMode } from '@/screens/guidance/useMapMode'

/** Sets each of `modes` in turn, waits `delayMs` after each, and returns the final mode. */
const runModes = (isMoving, modes, delayMs) => {
  const { result } = renderHook(() => useMapMode(isMoving))
  for (const mode of modes) {
    act(() => result.current[1](mode))
    act(() => jest.advanceTimersByTime(delayMs))
  }
  return result.current[0]
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

describe('useMapMode', () => {
  it('returns a dragged map to a moving car after 15 s', () => {
    expect(runModes(true, ['free'], 15_000)).toBe('follow')
  })

  it('restarts the timeout with each drag', () => {
    expect(runModes(true, ['free', 'free'], 10_000)).toBe('free')
  })

  it('keeps a dragged map while the car stands', () => {
    expect(runModes(false, ['free'], 60_000)).toBe('free')
  })

  it('keeps the overview', () => {
    expect(runModes(true, ['overview'], 60_000)).toBe('overview')
  })
})
