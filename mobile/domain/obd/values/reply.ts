import type { FrameError } from '../frames/ecuMessage'
import type { AdapterError } from '../frames/replyLines'
import type { Readiness } from './monitors'
import type { Unit } from './pids'

export type ReplyError = AdapterError | FrameError

export interface StatusReply extends Readiness {
  kind: 'status'
  milOn: boolean
  /** The number of stored codes, summed over the ECUs. */
  dtcCount: number
  ignition: 'spark' | 'compression'
}

/** The meaning of an adapter's answer to one command. Services, PIDs and response codes are two hex digits. */
export type Reply =
  | StatusReply
  | { kind: 'codes'; codes: string[] }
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

export const createErrorReply = (error: ReplyError): Reply => ({ kind: 'error', error })
