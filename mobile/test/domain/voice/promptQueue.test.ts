import { composeSentence } from '@/domain/voice/Prompt'
import { EMPTY_PROMPT_QUEUE, enqueuePrompts, finishCurrentPrompt } from '@/domain/voice/promptQueue'

const TURN_NOW = { priority: 'immediate', parts: ['turnRight'], expiryOdometerM: 100 }
const TURN_AHEAD = { priority: 'maneuver', parts: ['turnLeft'], expiryOdometerM: 300 }
const CAMERA = { priority: 'warning', parts: ['speedCamera'], targetOdometerM: 300, expiryOdometerM: 280 }
const BRIDGE = { priority: 'information', parts: ['bridge'], expiryOdometerM: 500 }

describe('the prompt queue', () => {
  it('speaks manoeuvres before warnings, and warnings before information', () => {
    expect(enqueuePrompts(EMPTY_PROMPT_QUEUE, [BRIDGE, CAMERA, TURN_AHEAD], 0)).toEqual({
      current: TURN_AHEAD,
      pending: [CAMERA, BRIDGE],
    })
  })

  it('lets a sentence end before an advance notice', () => {
    expect(enqueuePrompts({ current: BRIDGE, pending: [] }, [TURN_AHEAD], 0).current).toBe(BRIDGE)
  })

  it('interrupts a warning for a turn that is due, and repeats the warning afterwards', () => {
    expect(enqueuePrompts({ current: CAMERA, pending: [] }, [TURN_NOW], 0)).toEqual({
      current: TURN_NOW,
      pending: [CAMERA],
    })
  })

  it('drops an advance notice once a turn is due', () => {
    expect(enqueuePrompts({ current: BRIDGE, pending: [TURN_AHEAD] }, [TURN_NOW], 0).pending).toEqual([])
  })

  it('drops a prompt that became stale while it waited', () => {
    expect(finishCurrentPrompt({ current: TURN_NOW, pending: [CAMERA, BRIDGE] }, 290).current).toBe(BRIDGE)
  })

  it('speaks the distance that remains when the sentence starts', () => {
    expect(composeSentence(CAMERA, 195)).toEqual(['in100', 'speedCamera'])
  })
})
