import { CryptoDigestAlgorithm, digest } from 'expo-crypto'
// React Native's XMLHttpRequest, which axios uses, passes binary data through Base64 in JavaScript.
import { fetch } from 'expo/fetch'
import type { MapPackTransfer } from './MapPackTransfer'

/** Applies between two reads and not to the whole range, so a slow connection still finishes. */
const STALL_TIMEOUT_MS = 20_000

export const deviceMapPackTransfer: MapPackTransfer = {
  // A gzip body arrives inflated: OkHttp and URLSession decode it off the JavaScript thread.
  fetchChunk: async ({ url, headers, expectedStatus, byteLength }, signal) => {
    const controller = new AbortController()
    const abortRequest = (): void => controller.abort()
    signal.addEventListener('abort', abortRequest)
    let stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS)

    try {
      const { status, body } = await fetch(url, { headers, signal: controller.signal })
      if (status !== expectedStatus || !body) {
        abortRequest()
        return { status, bytes: new Uint8Array() }
      }

      const bytes = new Uint8Array(byteLength)
      const reader = body.getReader()
      let receivedLength = 0
      for (let part = await reader.read(); !part.done; part = await reader.read()) {
        bytes.set(part.value, receivedLength)
        receivedLength += part.value.length
        clearTimeout(stallTimer)
        stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS)
      }
      if (receivedLength < byteLength) {
        throw new Error(`The response ended after ${receivedLength} of ${byteLength} bytes`)
      }
      return { status, bytes }
    } finally {
      clearTimeout(stallTimer)
      signal.removeEventListener('abort', abortRequest)
    }
  },

  computeSha256: async (bytes) => {
    const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes))
    return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('')
  },
}
