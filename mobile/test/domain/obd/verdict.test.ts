import fc from 'fast-check'
import { findMostUrgentCode, getVerdict, listStopReasons } from '@/domain/obd/verdict/verdict'

const MINOR = { urgency: 'low', isMisfire: false, stopReason: null }
const MISFIRE = { urgency: 'medium', isMisfire: true, stopReason: null }
const OVERHEATING = { urgency: 'high', isMisfire: false, stopReason: 'overheating' }

describe('getVerdict', () => {
  it.each([
    ['ok', 'no light and no code', false, []],
    ['caution', 'a code without the light', false, [MINOR]],
    ['caution', 'an urgent code without the light', false, [OVERHEATING]],
    ['caution', 'the light without a code', true, []],
    ['caution', 'the light and a minor code', true, [MINOR]],
    ['stop', 'the light and an urgent code', true, [MINOR, OVERHEATING]],
    ['stop', 'the light and a misfire', true, [MISFIRE]],
  ])('is %s with %s', (verdict, _title, milOn, troubleCodes) => {
    expect(getVerdict({ isComplete: true, milOn }, troubleCodes)).toBe(verdict)
  })

  it('is null after any partial read', () => {
    fc.assert(
      fc.property(fc.option(fc.boolean()), fc.subarray([MINOR, MISFIRE, OVERHEATING]), (milOn, troubleCodes) => {
        expect(getVerdict({ isComplete: false, milOn }, troubleCodes)).toBeNull()
      }),
    )
  })
})

it('lists each reason to stop once', () => {
  expect(listStopReasons([OVERHEATING, MINOR, OVERHEATING])).toEqual(['overheating'])
})

it('finds the most urgent code', () => {
  expect(findMostUrgentCode([MINOR, OVERHEATING, MISFIRE])).toBe(OVERHEATING)
})
