/** Random access to one file of a pack. Reads are synchronous, as those of the phone's file handles are. */
export interface ByteRangeReader {
  byteLength: number
  /** Returns fewer than `byteLength` bytes only where the file ends. The caller does not modify them. */
  readBytes: (byteOffset: number, byteLength: number) => Uint8Array
}

export const createMemoryReader = (bytes: Uint8Array): ByteRangeReader => ({
  byteLength: bytes.length,
  readBytes: (byteOffset, byteLength) => bytes.subarray(byteOffset, byteOffset + byteLength),
})
