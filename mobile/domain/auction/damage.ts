import type { AuctionRecord } from './auctionHistory'

export const BODY_AREAS = ['front', 'rear', 'left', 'right', 'roof'] as const
export type BodyArea = (typeof BODY_AREAS)[number]

/** The first match wins. A report of "side" does not say which, so it marks both. */
const DAMAGE_RULES = [
  { kind: 'fire', pattern: /burn|\bfire\b/i, areas: [] },
  { kind: 'water', pattern: /water|flood/i, areas: [] },
  { kind: 'frontAndRear', pattern: /front.*rear|rear.*front/i, areas: ['front', 'rear'] },
  { kind: 'leftFront', pattern: /left.*front|front.*left/i, areas: ['front', 'left'] },
  { kind: 'rightFront', pattern: /right.*front|front.*right/i, areas: ['front', 'right'] },
  { kind: 'leftRear', pattern: /left.*rear|rear.*left/i, areas: ['rear', 'left'] },
  { kind: 'rightRear', pattern: /right.*rear|rear.*right/i, areas: ['rear', 'right'] },
  { kind: 'front', pattern: /front/i, areas: ['front'] },
  { kind: 'rear', pattern: /rear/i, areas: ['rear'] },
  { kind: 'side', pattern: /left.*right|right.*left|^(both )?sides?$/i, areas: ['left', 'right'] },
  { kind: 'leftSide', pattern: /left/i, areas: ['left'] },
  { kind: 'rightSide', pattern: /right/i, areas: ['right'] },
  { kind: 'rollover', pattern: /roll.?over/i, areas: ['roof', 'left', 'right'] },
  { kind: 'allOver', pattern: /all over/i, areas: BODY_AREAS },
  { kind: 'roof', pattern: /roof|\btop\b/i, areas: ['roof'] },
  { kind: 'hail', pattern: /hail/i, areas: [] },
  { kind: 'undercarriage', pattern: /undercarriage|suspension/i, areas: [] },
  { kind: 'frame', pattern: /frame/i, areas: [] },
  { kind: 'mechanical', pattern: /mechanical|engine|transmission/i, areas: [] },
  { kind: 'theft', pattern: /theft|stripped|vandal/i, areas: [] },
  { kind: 'dents', pattern: /\bdents?\b|scratch/i, areas: [] },
  { kind: 'wear', pattern: /\bwear\b/i, areas: [] },
] as const

type DamageRule = (typeof DAMAGE_RULES)[number]

/** Classifies an auction's description, such as "FRONT END". Returns undefined for one that is not recognised. */
export const classifyDamage = (description: string): DamageRule | undefined =>
  DAMAGE_RULES.find(({ pattern }) => pattern.test(description))

export const listDamagedAreas = (records: AuctionRecord[], field: 'primaryDamage' | 'secondaryDamage'): BodyArea[] =>
  records.flatMap((record): readonly BodyArea[] => classifyDamage(record[field] ?? '')?.areas ?? [])
