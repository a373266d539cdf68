import { COMMON_MONITORS, COMPRESSION_MONITORS, SPARK_MONITORS, type Monitor } from './monitors'
import { createErrorReply, type Reply } from './reply'

const STATUS_BYTE_COUNT = 4
const MIL_FLAG = 0x80
const DTC_COUNT_MASK = 0x7f
const COMPRESSION_FLAG = 0x08

const selectMonitors = (monitors: readonly (Monitor | null)[], bitMask: number): Monitor[] =>
  monitors.filter((monitor, bitIndex): monitor is Monitor => monitor !== null && (bitMask & (1 << bitIndex)) !== 0)

/** Merges PID 01 of every ECU. A monitor is complete only if each ECU that supports it says so. */
export const decodeStatus = (payloads: number[][]): Reply => {
  if (payloads.some((payload) => payload.length < STATUS_BYTE_COUNT)) {
    return createErrorReply('INCOMPLETE')
  }
  const supported: Monitor[] = []
  const incomplete: Monitor[] = []
  for (const [, commonBits, supportedBits, incompleteBits] of payloads) {
    const engineMonitors = commonBits & COMPRESSION_FLAG ? COMPRESSION_MONITORS : SPARK_MONITORS
    supported.push(...selectMonitors(COMMON_MONITORS, commonBits), ...selectMonitors(engineMonitors, supportedBits))
    incomplete.push(
      ...selectMonitors(COMMON_MONITORS, commonBits & (commonBits >> 4)),
      ...selectMonitors(engineMonitors, supportedBits & incompleteBits),
    )
  }
  return {
    kind: 'status',
    milOn: payloads.some(([codeBits]) => codeBits & MIL_FLAG),
    dtcCount: payloads.reduce((sum, [codeBits]) => sum + (codeBits & DTC_COUNT_MASK), 0),
    ignition: payloads.some(([, commonBits]) => commonBits & COMPRESSION_FLAG) ? 'compression' : 'spark',
    complete: [...new Set(supported)].filter((monitor) => !incomplete.includes(monitor)).sort(),
    incomplete: [...new Set(incomplete)].sort(),
  }
}
