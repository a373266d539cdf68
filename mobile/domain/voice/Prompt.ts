import type { ClipId } from './phrases'
import { getDistanceClip } from './sentences'

/** From the most to the least important. Only an `immediate` prompt interrupts another. */
export const PROMPT_PRIORITIES = ['immediate', 'maneuver', 'warning', 'information'] as const
export type PromptPriority = (typeof PROMPT_PRIORITIES)[number]

/** A bundled clip, or a street's Georgian name, which is skipped when the street-names pack has no clip for it. */
export type SentencePart = ClipId | { streetName: string }

/** Positions are readings of the trip's odometer, which stay valid when the route changes. */
export interface Prompt {
  priority: PromptPriority
  parts: SentencePart[]
  /** When set, the sentence opens with the distance to this position. */
  targetOdometerM?: number
  /** The prompt is dropped if it has not started by this position. */
  expiryOdometerM: number
}

const STATUS_VALIDITY_M = 300

/** A one-clip report of a change in the trip itself, such as a new route. */
export const createStatusPrompt = (clipId: ClipId, odometerM: number): Prompt => ({
  priority: 'immediate',
  parts: [clipId],
  expiryOdometerM: odometerM + STATUS_VALIDITY_M,
})

/** The distance is chosen when playback starts, so it is right even for a prompt that had to wait. */
export const composeSentence = ({ parts, targetOdometerM }: Prompt, odometerM: number): SentencePart[] =>
  targetOdometerM === undefined ? parts : [getDistanceClip(targetOdometerM - odometerM), ...parts]
