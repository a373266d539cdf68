import type { PromptPriority, SentencePart } from '../../voice/Prompt'

/** A prompt that is due at the car's position. Distances are along the current route. */
export interface Announcement {
  /** An id is spoken once, until the car is well past `subjectM`. */
  id: string
  priority: PromptPriority
  parts: SentencePart[]
  /** Where the manoeuvre or hazard is. */
  subjectM: number
  /** Opens the sentence with the distance to `subjectM`. */
  hasDistance?: boolean
  /** The announcement is stale beyond this point. */
  expiryM: number
}
