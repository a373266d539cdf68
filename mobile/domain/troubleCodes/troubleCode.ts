import type { Language } from '../settings/settings'
import type { Symptom } from '../symptoms/symptom'

export type LocalizedText = Record<Language, string>

/** In ascending order. */
export const URGENCIES = ['low', 'medium', 'high'] as const
export type Urgency = (typeof URGENCIES)[number]

export const MECHANICS = [
  'diagnostics',
  'engine',
  'fuel',
  'diesel',
  'gas',
  'exhaust',
  'cooling',
  'transmission',
  'electrical',
  'hybrid',
  'brakes',
  'suspension',
  'tyres',
  'airbags',
  'climate',
] as const
export type Mechanic = (typeof MECHANICS)[number]

/** A condition that destroys the engine or endangers people within minutes, whether or not the engine light is on. */
export const STOP_REASONS = ['overheating', 'oilPressure', 'fuelLeak', 'batteryOverheating'] as const
export type StopReason = (typeof STOP_REASONS)[number]

export type CodeSystem = 'powertrain' | 'chassis' | 'body' | 'network'

export interface TroubleCode {
  code: string
  system: CodeSystem
  /** Only a `standard` code has a known meaning. `unknown` is in a standard range but not in the catalogue. */
  kind: 'standard' | 'manufacturer' | 'unknown'
  /** Plain words for a common code; otherwise the same as `meaning`. */
  title: LocalizedText
  meaning: LocalizedText
  /** False when sources disagree on the code, so its meaning may vary by make. */
  isMeaningConfirmed: boolean
  explanation: LocalizedText
  /** What to do about this particular code. Only common codes have it. */
  advice: LocalizedText | null
  /** The most likely first. Empty unless `kind` is `standard`. */
  causes: LocalizedText[]
  mechanic: Mechanic
  urgency: Urgency
  isMisfire: boolean
  stopReason: StopReason | null
}

export interface TroubleCodeCatalog {
  /** Every standard code, sorted. */
  codes: string[]
  /** One code for each common fault, the most frequent first. */
  commonCodes: string[]
  symptoms: Symptom[]
  /** `code` is five upper-case characters, such as `P0420`. Every such code has a description. */
  describeCode(code: string): TroubleCode
  /** Finds codes by a whole or partial code, or by words in any language. The best match is first. */
  searchCodes(query: string): string[]
}
