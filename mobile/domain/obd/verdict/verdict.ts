import { URGENCIES, type StopReason, type TroubleCode } from '../../troubleCodes/troubleCode'
import type { ScanReading, Verdict } from '../scan'

/** Returns null after a failed or partial read. `troubleCodes` are the stored, pending and permanent codes. */
export const getVerdict = (
  { isComplete, milOn }: Pick<ScanReading, 'isComplete' | 'milOn'>,
  troubleCodes: Pick<TroubleCode, 'urgency' | 'isMisfire'>[],
): Verdict | null => {
  if (!isComplete) {
    return null
  }
  if (milOn && troubleCodes.some(({ urgency, isMisfire }) => urgency === 'high' || isMisfire)) {
    return 'stop'
  }
  return milOn || troubleCodes.length > 0 ? 'caution' : 'ok'
}

/** The advice to stop that is shown beside any verdict, even with the light off. */
export const listStopReasons = (troubleCodes: TroubleCode[]): StopReason[] => [
  ...new Set(troubleCodes.flatMap(({ stopReason }) => stopReason ?? [])),
]

/** The first of the codes with the highest urgency. */
export const findMostUrgentCode = (troubleCodes: TroubleCode[]): TroubleCode | undefined => {
  const highestIndex = Math.max(...troubleCodes.map(({ urgency }) => URGENCIES.indexOf(urgency)))
  return troubleCodes.find(({ urgency }) => urgency === URGENCIES[highestIndex])
}
