import { getErrorCode } from '@/utils/errors'

/** The SQLSTATE classes for a connection exception, insufficient resources, and a shutdown or cancelled statement. */
const SQLSTATE_PATTERN = /^(08|53|57)/
const NETWORK_ERROR_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'EHOSTUNREACH',
  'ENOTFOUND',
  'EAI_AGAIN',
]
/** pg gives its own connection errors no code. */
const DRIVER_MESSAGE_PATTERN = /^Connection terminated|^Query read timeout|^timeout exceeded|not queryable$/

/** True for a failure that a later attempt may not meet, such as a restart, an overload or a full disk. */
export const isDatabaseUnavailable = (error: unknown): boolean => {
  const code = getErrorCode(error)
  if (code === undefined) {
    return error instanceof Error && DRIVER_MESSAGE_PATTERN.test(error.message)
  }
  return SQLSTATE_PATTERN.test(code) || NETWORK_ERROR_CODES.includes(code)
}
