import { getVehicleAccess } from '@/domain/entitlement/access'
import { getValuationKey } from '@/domain/valuation/valuation'
import type { Stores } from '@/runtime/createRuntime'

/** Revalues each vehicle that is not read-only and whose valuation is missing or at least `minAgeMs` old. */
export const refreshGarageValues = (
  { device, entitlement, garage, valuation }: Stores,
  minAgeMs: number,
): Promise<void> => {
  const { valuations, refreshValuations } = valuation.getState()
  const nowMs = device.getState().now.getTime()

  const vehicles = garage.getState().vehicles.filter((vehicle) => {
    const latest = valuations[getValuationKey(vehicle)]
    // The absolute difference also covers a phone whose clock is behind the server's.
    const isDue = !latest || Math.abs(nowMs - Date.parse(latest.computedAt)) >= minAgeMs
    return isDue && getVehicleAccess(entitlement.getState(), vehicle) === 'full'
  })
  return refreshValuations(vehicles)
}
