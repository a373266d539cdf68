import { fetch } from 'expo/fetch'

const REQUEST_TIMEOUT_MS = 8000

/** Resolves to the `Location` header of the answer to `url`. Follows no redirect, reads no body and sends no cookie. */
export const fetchRedirect = async (url: string): Promise<string | null> => {
  const controller = new AbortController()
  const timeout = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS)
  try {
    const response = await fetch(url, { redirect: 'manual', credentials: 'omit', signal: controller.signal })
    return response.headers.get('location')
  } finally {
    clearTimeout(timeout)
    controller.abort()
  }
}
