import type { networkInterfaces } from 'node:os'

/** In order of preference: routers hand out the first range, and VPNs and container bridges mostly the others. */
const PRIVATE_RANGES = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./]

/** Returns the address at which a phone on the same network reaches this computer, or localhost without a network. */
export const findLanAddress = (interfaces: ReturnType<typeof networkInterfaces>): string => {
  const addresses = Object.values(interfaces).flatMap((entries = []) => entries.map(({ address }) => address))
  return PRIVATE_RANGES.flatMap((range) => addresses.filter((address) => range.test(address)))[0] ?? 'localhost'
}
