export interface ChunkRequest {
  url: string
  headers: Record<string, string>
  expectedStatus: number
  /** Of the body, once any Content-Encoding is decoded. */
  byteLength: number
}

export interface ChunkResponse {
  status: number
  /** Empty unless `status` is the expected one. */
  bytes: Uint8Array<ArrayBuffer>
}

export interface MapPackTransfer {
  /** Rejects when the connection fails or stalls, or `signal` aborts. */
  fetchChunk(request: ChunkRequest, signal: AbortSignal): Promise<ChunkResponse>
  /** Returns the digest in lower-case hexadecimal. */
  computeSha256(bytes: Uint8Array<ArrayBuffer>): Promise<string>
}
