import type { FrameError } from '../frames/ecuMessage'
import type { AdapterError } from '../frames/replyLines'
import type { Readiness } from './monitors'
import type { Unit } from './pids'

export type ReplyError = AdapterError | FrameError

/** A reply that combines the answers of every ECU. */
interface MergedReply {
  /** Set when an ECU said that it was busy and gave no answer, so its faults are missing. */
  hasBusyEcu?: true
}

interface CodesReply extends MergedReply {
  kind: 'codes'
  codes: string[]
}

export interface StatusReply extends MergedReply, Readiness {
  kind: 'status'
  milOn: boolean
  /** The number of stored codes, summed over the ECUs. */
  dtcCount: number
  ignition: 'spark' | 'compression'
}

/** The meaning of an adapter's answer to one command. Services, PIDs and response codes are two hex digits. */
export type Reply =
  | StatusReply
  | CodesReply
  | { kind: 'value'; value: number; unit: Unit; saturated: boolean }
  | { kind: 'supported'; pids: string[] }
  | { kind: 'vin'; vin: string; wellFormed: boolean }
  | { kind: 'negative'; service: string; nrc: string }
  | { kind: 'ok' }
  | { kind: 'identity'; text: string }
  | { kind: 'protocol'; number: string; automatic: boolean }
  | { kind: 'error'; error: ReplyError }

/** The negative response code of an ECU that is still preparing its answer. */
export const NRC_RESPONSE_PENDING = '78'
const NRC_BUSY_REPEAT_REQUEST = '21'

export const isBusyNrc = (nrc: string): boolean => nrc === NRC_RESPONSE_PENDING || nrc === NRC_BUSY_REPEAT_REQUEST

export const createErrorReply = (error: ReplyError): Reply => ({ kind: 'error', error })
