export type AdapterError =
  'NO_DATA' | 'UNABLE_TO_CONNECT' | 'BUS_INIT_ERROR' | 'STOPPED' | 'UNKNOWN_COMMAND' | 'ADAPTER_ERROR'

/** Matched against compact lines. The first row that matches any line wins. */
const ADAPTER_ERRORS: [RegExp, AdapterError][] = [
  [/UNABLETOCONNECT/, 'UNABLE_TO_CONNECT'],
  [/BUSINIT.*ERROR|^\.+ERROR/, 'BUS_INIT_ERROR'],
  [/STOPPED/, 'STOPPED'],
  [/ERROR|ERR\d\d|BUFFERFULL|BUSBUSY|LVRESET|ALERT/, 'ADAPTER_ERROR'],
  [/^\?$/, 'UNKNOWN_COMMAND'],
  [/NODATA/, 'NO_DATA'],
]

const OUTER_NOISE = /^[^!-~]+|[^!-~]+$/g
/** Text that the adapter prints before the data, on its own line or on the data's. */
const STATUS_PREFIX = /^(?:SEARCHING|BUSINIT:?|NODATA|OK|\.)+/
/** Data that starts like a command: a length line such as `03A`, or a CAN identifier padded to `07E8`. */
const COMMAND_LIKE_DATA = /^(?:0[0-9A-F]{2}$|07 ?E[89A-F])/i

/** Removes spaces and upper-cases, since adapters differ in both. */
export const compactText = (text: string): string => text.replace(/\s/g, '').toUpperCase()

const removeEcho = (line: string, command: string): string => {
  if (compactText(line) === compactText(command)) {
    return ''
  }
  // Clones omit the line end after the echo.
  const hasJoinedEcho = line.startsWith(command) && !COMMAND_LIKE_DATA.test(line)
  return hasJoinedEcho ? line.slice(command.length).trim() : line
}

/** Returns the non-empty lines of `reply`, without NUL bytes, noise at either end, or the echo of `command`. */
export const splitReplyLines = (reply: string, command: string): string[] =>
  reply
    .replace(/\0/g, '')
    .split(/[\r\n]+/)
    .map((line) => removeEcho(line.replace(OUTER_NOISE, ''), command))
    .filter(Boolean)

export const findAdapterError = (compactLines: string[]): AdapterError | null =>
  ADAPTER_ERRORS.find(([pattern]) => compactLines.some((line) => pattern.test(line)))?.[1] ?? null

export const listDataLines = (compactLines: string[]): string[] =>
  compactLines.map((line) => line.replace(STATUS_PREFIX, '')).filter(Boolean)
