/** `legacy` is SAE J1850, ISO 9141-2 or ISO 14230 (KWP2000). */
export type Bus = 'can' | 'legacy'

export interface ReplyFormat {
  /** Null when the adapter has not reported its protocol. */
  bus: Bus | null
  hasHeaders: boolean
}

/** The payload that one ECU sent, from the service byte on. */
export interface EcuMessage {
  /** 0 in a reply without headers. */
  ecuAddress: number
  bytes: number[]
}

/** Stands for a message that lost a part, or for a line that is not a frame. */
export type FrameError = 'INCOMPLETE' | 'MALFORMED'

export type ParsedMessage = EcuMessage | FrameError

/** Cuts the padding after `length` bytes. */
export const createMessage = (ecuAddress: number, bytes: number[], length = bytes.length): ParsedMessage =>
  bytes.length < length ? 'INCOMPLETE' : { ecuAddress, bytes: bytes.slice(0, length) }
