import { waitForDelay } from '../../../utils/waitForDelay'
import { GAUGE_NAMES, GAUGES, type GaugeName } from '../gauges'
import { ObdError } from '../transport/ObdError'
import { readPid, supportsPid, type ObdSession } from './openSession'

const CYCLE_DELAY_MS = 150
const SLOW_GAUGES_PER_CYCLE = 2
const MAX_EMPTY_CYCLE_COUNT = 3

/** The gauges that one cycle read. Null means that the car gave no value. */
export type GaugeValues = Map<GaugeName, number | null>

export const listSupportedGauges = (session: ObdSession): GaugeName[] =>
  GAUGE_NAMES.filter((name) => supportsPid(session, name))

/** The first cycle reads every gauge. */
const selectCycleGauges = (names: GaugeName[], cycleIndex: number): GaugeName[] => {
  const slowNames = names.filter((name) => !GAUGES[name].isFast)
  const turnCount = Math.ceil(slowNames.length / SLOW_GAUGES_PER_CYCLE)
  return names.filter(
    (name) => cycleIndex === 0 || GAUGES[name].isFast || slowNames.indexOf(name) % turnCount === cycleIndex % turnCount,
  )
}

/** Reads the supported gauges in cycles until `signal` aborts. Rejects with an ObdError when the car stops answering. */
export const pollGauges = async (
  session: ObdSession,
  onValues: (values: GaugeValues) => void,
  signal: AbortSignal,
): Promise<void> => {
  const names = listSupportedGauges(session)
  let emptyCycleCount = 0
  for (let cycleIndex = 0; names.length > 0 && !signal.aborted; cycleIndex += 1) {
    const values: GaugeValues = new Map()
    for (const name of selectCycleGauges(names, cycleIndex)) {
      values.set(name, (await readPid(session, name))?.value ?? null)
      if (signal.aborted) {
        return
      }
    }
    emptyCycleCount = [...values.values()].every((value) => value === null) ? emptyCycleCount + 1 : 0
    if (emptyCycleCount === MAX_EMPTY_CYCLE_COUNT) {
      throw new ObdError('ignitionOff', `No PID was answered in ${MAX_EMPTY_CYCLE_COUNT} polling cycles`)
    }
    onValues(values)
    await waitForDelay(CYCLE_DELAY_MS)
  }
}
