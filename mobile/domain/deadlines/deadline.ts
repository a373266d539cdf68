import type { CalendarDate } from '../dates/calendarDate'
import type { Vehicle } from '../vehicle/vehicle'

export const DEADLINE_TYPES = ['inspection', 'gas_cylinder', 'insurance', 'oil', 'tyres'] as const

/** Days before the due date, in the order in which the reminders fire. */
export const REMINDER_OFFSETS = [7, 3, 1] as const

export type DeadlineType = (typeof DEADLINE_TYPES)[number]
export type RequiredDeadlineType = 'inspection' | 'gas_cylinder'
export type ReminderOffset = (typeof REMINDER_OFFSETS)[number]

/** The fields of a deadline that its owner edits. */
export interface DeadlineDetails {
  vehicleId: string
  type: DeadlineType
  dueDate: CalendarDate
  reminderDays: ReminderOffset[]
  note: string
}

export interface Deadline extends DeadlineDetails {
  id: string
  isDone: boolean
  /** The day on which the owner entered `dueDate`. */
  dueDateSetOn: CalendarDate
}

export interface VehicleDeadline {
  deadline: Deadline
  vehicle: Vehicle
}

/** Pairs each deadline with its vehicle, in the order of `deadlines`. Omits a deadline whose vehicle is deleted. */
export const joinVehicles = (deadlines: Deadline[], vehicles: Vehicle[]): VehicleDeadline[] => {
  const vehiclesById = new Map(vehicles.map((vehicle) => [vehicle.id, vehicle]))
  const entries: VehicleDeadline[] = []
  for (const deadline of deadlines) {
    const vehicle = vehiclesById.get(deadline.vehicleId)
    if (vehicle) {
      entries.push({ deadline, vehicle })
    }
  }
  return entries
}

export type DeadlineStatus = 'overdue' | 'dueSoon' | 'upcoming' | 'done'

const DUE_SOON_DAY_COUNT = 7

/** A deadline is overdue from the day after its due date until it is marked done. */
export const getDeadlineStatus = ({ isDone }: Deadline, daysLeft: number): DeadlineStatus => {
  if (isDone) {
    return 'done'
  }
  if (daysLeft < 0) {
    return 'overdue'
  }
  return daysLeft <= DUE_SOON_DAY_COUNT ? 'dueSoon' : 'upcoming'
}

/** The types that the law requires of `vehicle` and that are not among its `openDeadlines`. */
export const listMissingTypes = ({ fuel }: Vehicle, openDeadlines: Deadline[]): RequiredDeadlineType[] => {
  const requiredTypes: RequiredDeadlineType[] =
    fuel === 'lpg' || fuel === 'cng' ? ['inspection', 'gas_cylinder'] : ['inspection']
  return requiredTypes.filter((type) => !openDeadlines.some((deadline) => deadline.type === type))
}
