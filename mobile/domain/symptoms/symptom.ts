import type { LocalizedText, Mechanic, Urgency } from '../troubleCodes/troubleCode'

export const SYMPTOM_GROUPS = [
  'sounds',
  'smells',
  'smoke',
  'leaks',
  'vibration',
  'starting',
  'braking',
  'lights',
] as const
export type SymptomGroup = (typeof SYMPTOM_GROUPS)[number]

export interface Symptom {
  id: string
  group: SymptomGroup
  title: LocalizedText
  /** Other words that drivers use for it, in all languages. They serve only the search. */
  keywords: string[]
  /** When a driver notices it. */
  occurrence: LocalizedText
  advice: LocalizedText
  /** The most likely first. */
  causes: LocalizedText[]
  urgency: Urgency
  mechanic: Mechanic
  /** Empty for a mechanical fault that no control module detects. */
  relatedCodes: string[]
}
