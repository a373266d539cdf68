export interface RangeRequest {
  url: string
  byteOffset: number
  byteLength: number
  signal: AbortSignal
}

export interface RangeResponse {
  status: number
  /** Empty unless `status` is 206. */
  bytes: Uint8Array<ArrayBuffer>
}

export interface MapPackTransfer {
  /** Rejects when the connection fails or stalls, or `signal` aborts. */
  fetchRange(request: RangeRequest): Promise<RangeResponse>
  /** Returns the digest in lower-case hexadecimal. */
  computeSha256(bytes: Uint8Array<ArrayBuffer>): Promise<string>
}
