import type { DeadlineType } from '@/domain/deadlines/deadline'
import { getDeadlineAccess, getVehicleAccess, type PaidFeature } from '@/domain/entitlement/access'
import type { Vehicle } from '@/domain/vehicle/vehicle'
import { useAccess } from '@/hooks/useAccess'

interface DeadlineAccess {
  /** Heads the Paywall. */
  paidFeature: PaidFeature
  isTypeLocked: (type: DeadlineType) => boolean
  /** Runs `action`, after a purchase if `type` is locked. */
  runWithTypeAccess: (type: DeadlineType, action: () => void) => void
}

/** Access to adding and changing the deadlines of `vehicle`. */
export const useDeadlineAccess = (vehicle: Pick<Vehicle, 'isPrimary'>): DeadlineAccess => {
  const { accessContext, runWithAccess } = useAccess()
  const paidFeature = getVehicleAccess(accessContext, vehicle) === 'full' ? 'fullCalendar' : 'extraVehicles'
  return {
    paidFeature,
    isTypeLocked: (type) => getDeadlineAccess(accessContext, vehicle, type) !== 'full',
    runWithTypeAccess: (type, action) =>
      runWithAccess(paidFeature, action, getDeadlineAccess(accessContext, vehicle, type)),
  }
}
