import { SYSTEM_LETTERS } from '@/domain/obd/values/decodeCodes'
import { PID_RANGE_SIZE } from '@/domain/obd/values/decodePid'
import { PIDS, type PidDefinition, type PidName } from '@/domain/obd/values/pids'
import type { Scenario } from './scenarios'

/** The bytes of each message that each ECU sends; the engine's come first. */
type EcuAnswers = number[][][]

export interface SimulatedCar {
  scenario: Scenario
  answerRequest(service: number, pid?: number): EcuAnswers
}

const SUPPORTED_MONITOR_BITS = 0xe5

/** The amplitude of each varying value, as a fraction of its mean. */
const AMPLITUDES: Partial<Record<PidName, number>> = {
  engineSpeed: 0.35,
  vehicleSpeed: 0.2,
  engineLoad: 0.5,
  throttlePosition: 0.4,
  shortFuelTrim: 1.5,
}

const encodeInteger = (integer: number, byteCount: number): number[] =>
  Array.from({ length: byteCount }, (_, index) => Math.floor(integer / 256 ** (byteCount - index - 1)) % 256)

const encodeCode = (code: string): number[] =>
  encodeInteger((SYSTEM_LETTERS.indexOf(code[0]) << 14) | parseInt(code.slice(1), 16), 2)

/** Splits `bytes` into at least one group of `size`, and pads the last with zeros. */
export const splitBytes = (bytes: number[], size: number): number[][] =>
  Array.from({ length: Math.max(1, Math.ceil(bytes.length / size)) }, (_, groupIndex) =>
    Array.from({ length: size }, (_, index) => bytes[groupIndex * size + index] ?? 0),
  )

const encodePidBitmap = (pids: number[], basePid: number): number[] => {
  const bitmap = pids
    .filter((pid) => pid > basePid)
    .reduce((bits, pid) => bits | (1 << Math.max(0, basePid + PID_RANGE_SIZE - pid)), 0)
  return encodeInteger(bitmap >>> 0, 4)
}

const applyClear = (state: Scenario): Scenario => ({
  ...state,
  milOn: false,
  storedCodes: [],
  pendingCodes: [],
  transmissionCodes: state.transmissionCodes && [],
  incompleteMonitorBits: SUPPORTED_MONITOR_BITS,
  values: Object.fromEntries(
    Object.entries(state.values).map(([name, value]) => [name, 'isCounter' in PIDS[name as PidName] ? 0 : value]),
  ),
})

/** The ECUs of one car. Cleared codes stay cleared for as long as the object lives. */
export const createSimulatedCar = (scenario: Scenario): SimulatedCar => {
  const isCan = scenario.protocol.startsWith('can')
  const namesByPid = new Map(
    (Object.keys(scenario.values) as PidName[]).map((name) => [parseInt(PIDS[name].pid, 16), name]),
  )
  let state = scenario
  let requestCount = 0

  const encodeCodes = (service: number, codes: string[] | null): number[][] => {
    if (!codes) {
      return [[0x7f, service, 0x11]]
    }
    const bytes = codes.flatMap(encodeCode)
    return (isCan ? [[codes.length, ...bytes]] : splitBytes(bytes, 6)).map((payload) => [service + 0x40, ...payload])
  }

  const encodeVin = (vin: string): number[][] => {
    const bytes = [...vin].map((character) => character.charCodeAt(0))
    return (isCan ? [bytes] : splitBytes([0, 0, 0, ...bytes], 4)).map((part, index) => [0x49, 0x02, index + 1, ...part])
  }

  const encodeValue = (name: PidName): number[] => {
    const { byteCount, offset = 0, divisor = 1 }: PidDefinition = PIDS[name]
    const value = (state.values[name] ?? 0) * (1 + (AMPLITUDES[name] ?? 0) * Math.sin(requestCount / 20))
    return encodeInteger(Math.round(value * divisor - offset), byteCount)
  }

  const encodePid = (pid: number): number[] | undefined => {
    if (pid % PID_RANGE_SIZE === 0) {
      return encodePidBitmap([0x01, ...namesByPid.keys()], pid)
    }
    if (pid === 0x01) {
      return [
        (state.milOn ? 0x80 : 0) | state.storedCodes.length,
        0x07,
        SUPPORTED_MONITOR_BITS,
        state.incompleteMonitorBits,
      ]
    }
    const name = namesByPid.get(pid)
    return name && encodeValue(name)
  }

  const answerAsEngine = (service: number, pid: number): number[][] => {
    switch (service) {
      case 0x01: {
        const payload = encodePid(pid)
        return payload ? [[0x41, pid, ...payload]] : []
      }
      case 0x03:
        return encodeCodes(service, state.storedCodes)
      case 0x04:
        if (scenario.quirk === 'refusesClear') {
          return [[0x7f, service, 0x22]]
        }
        state = applyClear(state)
        return [[0x44]]
      case 0x07:
        return encodeCodes(service, state.pendingCodes)
      case 0x09:
        return state.vin ? encodeVin(state.vin) : []
      case 0x0a:
        return encodeCodes(service, state.permanentCodes)
      default:
        return []
    }
  }

  const answerAsTransmission = (service: number, pid: number, codes: string[]): number[][] => {
    if (service === 0x01 && pid === 0x01) {
      return [[0x41, pid, codes.length, 0x04, 0, 0]]
    }
    return service === 0x03 ? encodeCodes(service, codes) : []
  }

  return {
    scenario,
    answerRequest: (service, pid = 0) => {
      requestCount += 1
      if (scenario.quirk === 'noPids') {
        return service === 0x01 && pid === 0 ? [[[0x41, 0, 0, 0, 0, 0]]] : []
      }
      const { transmissionCodes } = state
      return [
        answerAsEngine(service, pid),
        transmissionCodes ? answerAsTransmission(service, pid, transmissionCodes) : [],
      ]
    },
  }
}
