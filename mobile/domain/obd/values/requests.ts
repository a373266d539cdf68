/** Followed by a PID. */
export const CURRENT_DATA_SERVICE = '01'

export const REQUESTS = {
  supportedPids: '0100',
  status: '0101',
  storedCodes: '03',
  clearCodes: '04',
  pendingCodes: '07',
  vin: '0902',
  permanentCodes: '0A',
} as const
