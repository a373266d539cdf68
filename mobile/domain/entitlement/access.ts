import type { DeadlineType } from '../deadlines/deadline'
import type { Vehicle } from '../vehicle/vehicle'

/** What the subscription unlocks. Each value has its own Paywall heading. */
export const PAID_FEATURES = [
  'extraVehicles',
  'marketSearch',
  'customs',
  'wallet',
  'priceHistory',
  'auctionHistory',
  'fullCalendar',
  'documents',
  'qrCard',
  'parking',
  'navigator',
  'scanner',
  'symptoms',
] as const

export type PaidFeature = (typeof PAID_FEATURES)[number]

/** `readOnly` shows stored data and allows deleting it; any other change opens the Paywall. */
export type Access = 'full' | 'readOnly' | 'locked'

export interface AccessContext {
  isSubscribed: boolean
  usedFreeDrive: boolean
}

const FREE_VEHICLE_COUNT = 1

/** Access to a paid feature. Data that a user stored while subscribed stays readable. */
export const getPaidFeatureAccess = ({ isSubscribed }: AccessContext, hasStoredData = false): Access => {
  if (isSubscribed) {
    return 'full'
  }
  return hasStoredData ? 'readOnly' : 'locked'
}

export const getAddVehicleAccess = (context: AccessContext, vehicleCount: number): Access =>
  vehicleCount < FREE_VEHICLE_COUNT ? 'full' : getPaidFeatureAccess(context)

/** The primary vehicle is the free one. A read-only vehicle keeps its last value and is not revalued. */
export const getVehicleAccess = (context: AccessContext, vehicle: Pick<Vehicle, 'isPrimary'>): Access =>
  vehicle.isPrimary ? 'full' : getPaidFeatureAccess(context, true)

const FREE_DEADLINE_TYPES: DeadlineType[] = ['inspection', 'gas_cylinder']

/** Access to adding or changing a deadline. Stored deadlines can always be read and deleted, and keep their reminders. */
export const getDeadlineAccess = (
  context: AccessContext,
  vehicle: Pick<Vehicle, 'isPrimary'>,
  deadlineType: DeadlineType,
): Access =>
  FREE_DEADLINE_TYPES.includes(deadlineType) ? getVehicleAccess(context, vehicle) : getPaidFeatureAccess(context)

/** Access to starting a trip. A trip that has started runs to its end without another check. */
export const getStartTripAccess = (context: AccessContext): Access =>
  context.usedFreeDrive ? getPaidFeatureAccess(context) : 'full'
