import { MAX_MILEAGE } from '../../vehicle/mileage'
import { COUNTER_NAMES, type ScanReading } from '../scan'
import type { Reply, StatusReply } from '../values/reply'
import { REQUESTS } from '../values/requests'
import { readPid, type ObdSession } from './openSession'
import { isTransient, isUnsupported } from './retries'

/** Outside this range an ECU could not answer on a 12 V system, so the adapter's voltmeter is at fault. */
const MIN_BATTERY_V = 6
const MAX_BATTERY_V = 18
/** An ECU that was never programmed reports one repeated character. */
const PLACEHOLDER_VIN = /^(.)\1+$/

type Faults = Pick<ScanReading, 'isComplete' | 'milOn' | 'codes' | 'readiness'>

const getDistinctCodes = (reply: Reply): string[] | null => (reply.kind === 'codes' ? [...new Set(reply.codes)] : null)

const hasAllStoredCodes = ({ milOn, dtcCount }: StatusReply, reply: Reply): boolean => {
  // A lit light for which the car offers no code at all is a finding of its own, not a partial read.
  if (reply.kind === 'codes') {
    return reply.codes.length >= dtcCount || (milOn && reply.codes.length === 0)
  }
  if (milOn) {
    return isUnsupported(reply)
  }
  // Older ECUs do not answer when they have no code.
  return dtcCount === 0 && reply.kind === 'error' && reply.error === 'NO_DATA'
}

const readFaults = async (session: ObdSession): Promise<Faults> => {
  const stored = await session.requestReply(REQUESTS.storedCodes)
  const pending = await session.requestReply(REQUESTS.pendingCodes)
  const permanent = await session.requestReply(REQUESTS.permanentCodes)
  // Read last: an answer proves that NO DATA above meant "no codes" and not "the ignition was switched off".
  const status = await session.requestReply(REQUESTS.status)

  const codes = {
    stored: getDistinctCodes(stored),
    pending: getDistinctCodes(pending),
    permanent: getDistinctCodes(permanent),
  }
  if (status.kind !== 'status') {
    return { isComplete: false, milOn: null, codes, readiness: null }
  }
  const isComplete =
    session.supportedPids.size > 0 &&
    ![stored, pending, permanent, status].some(isTransient) &&
    [pending, permanent].every((reply) => reply.kind === 'codes' || isUnsupported(reply)) &&
    hasAllStoredCodes(status, stored)
  return {
    isComplete,
    milOn: status.milOn,
    codes,
    readiness: { complete: status.complete, incomplete: status.incomplete },
  }
}

const toBatteryV = (voltage = 0): number | null =>
  voltage >= MIN_BATTERY_V && voltage <= MAX_BATTERY_V ? voltage : null

const readBatteryV = async (session: ObdSession): Promise<number | null> => {
  const reply = await session.requestReply('ATRV')
  const adapterVoltage = reply.kind === 'value' ? toBatteryV(reply.value) : null
  return adapterVoltage ?? toBatteryV((await readPid(session, 'moduleVoltage'))?.value)
}

const readVin = async (session: ObdSession): Promise<string | null> => {
  const reply = await session.requestReply(REQUESTS.vin)
  return reply.kind === 'vin' && reply.wellFormed && !PLACEHOLDER_VIN.test(reply.vin) ? reply.vin : null
}

/** Some cars list the PID and answer 0 or the largest integer. */
const readOdometerKm = async (session: ObdSession): Promise<number | null> => {
  const odometerKm = Math.floor((await readPid(session, 'odometer'))?.value ?? 0)
  return odometerKm > 0 && odometerKm <= MAX_MILEAGE ? odometerKm : null
}

const readCounters = async (session: ObdSession): Promise<ScanReading['counters']> => {
  const counters: ScanReading['counters'] = {}
  for (const name of COUNTER_NAMES) {
    const counter = await readPid(session, name)
    if (counter) {
      counters[name] = counter
    }
  }
  return counters
}

export const readScan = async (session: ObdSession): Promise<ScanReading> => {
  const engineSpeed = await readPid(session, 'engineSpeed')
  return {
    isEngineRunning: engineSpeed && engineSpeed.value > 0,
    batteryV: await readBatteryV(session),
    odometerKm: await readOdometerKm(session),
    counters: await readCounters(session),
    ...(await readFaults(session)),
    vinRead: await readVin(session),
  }
}
