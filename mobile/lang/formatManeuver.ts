import { getInstruction } from '@/domain/guidance/instruction'
import type { Maneuver } from '@/domain/routing/DrivingRoute'
import type { Locale } from './locale'

const FIRST_EXIT_KEYS = ['guidance.firstExit', 'guidance.secondExit', 'guidance.thirdExit'] as const

/** "Turn right" or "Take the 2nd exit". */
export const formatInstruction = ({ t }: Locale, maneuver: Maneuver): string => {
  if (!maneuver.roundaboutExit) {
    return t(`guidance.${getInstruction(maneuver)}`)
  }
  const { exitNumber } = maneuver.roundaboutExit
  return t(FIRST_EXIT_KEYS[exitNumber - 1] ?? 'guidance.laterExit', { exitNumber })
}

/** The name or else the number of the road after the manoeuvre. */
export const formatRoadName = ({ language }: Locale, { streetName, roadNumber }: Maneuver): string | null =>
  (streetName ?? roadNumber)?.[language] ?? null
