import { statSync } from 'node:fs'
import { composeSentence, type Prompt, type SentencePart } from '../../../mobile/domain/voice/Prompt'
import {
  EMPTY_PROMPT_QUEUE,
  enqueuePrompts,
  finishCurrentPrompt,
  type PromptQueue,
} from '../../../mobile/domain/voice/promptQueue'
import { getClipPath } from '../../voiceClips/clipFiles'
import { CLIP_BITRATE_KBPS } from '../../voiceClips/synthesizeClip'

const STREET_NAME_DURATION_MS = 2500

const getDurationMs = (part: SentencePart): number =>
  typeof part === 'string'
    ? (statSync(getClipPath('female', part)).size * 8) / CLIP_BITRATE_KBPS
    : STREET_NAME_DURATION_MS

/**
 * Plays prompts through the app's queue, with the clips' real durations.
 * Each call of the result returns the parts that have been spoken to their end since the previous call.
 */
export const createSimulatedSpeaker = (): ((
  prompts: Prompt[],
  odometerM: number,
  timeMs: number,
) => SentencePart[]) => {
  let queue = EMPTY_PROMPT_QUEUE
  let remainingParts: SentencePart[] = []
  let partStartMs = 0

  const setQueue = (nextQueue: PromptQueue, odometerM: number, startMs: number): void => {
    if (nextQueue.current !== queue.current) {
      remainingParts = nextQueue.current ? composeSentence(nextQueue.current, odometerM) : []
      partStartMs = startMs
    }
    queue = nextQueue
  }

  return (prompts, odometerM, timeMs) => {
    const spokenParts: SentencePart[] = []
    while (remainingParts.length > 0 && partStartMs + getDurationMs(remainingParts[0]) <= timeMs) {
      partStartMs += getDurationMs(remainingParts[0])
      spokenParts.push(remainingParts[0])
      remainingParts = remainingParts.slice(1)
      if (remainingParts.length === 0) {
        setQueue(finishCurrentPrompt(queue, odometerM), odometerM, partStartMs)
      }
    }
    setQueue(enqueuePrompts(queue, prompts, odometerM), odometerM, timeMs)
    return spokenParts
  }
}
