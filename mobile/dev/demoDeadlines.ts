import { addCalendarDays, toCalendarDate } from '@/domain/dates/calendarDate'
import { REMINDER_OFFSETS, type DeadlineType } from '@/domain/deadlines/deadline'
import type { Runtime } from '@/runtime/createRuntime'

/** One list for each demo vehicle, in the same order. */
const DEMO_DEADLINES: { type: DeadlineType; daysLeft: number; note?: string }[][] = [
  [
    { type: 'inspection', daysLeft: 7, note: 'Take the registration card' },
    { type: 'tyres', daysLeft: 52 },
  ],
  [{ type: 'oil', daysLeft: 19, note: '0W-20, 4.8 litres' }],
  [{ type: 'insurance', daysLeft: -3 }],
  [{ type: 'gas_cylinder', daysLeft: 33 }],
  [{ type: 'inspection', daysLeft: 96 }],
]

/** Gives each of `vehicleIds` deadlines. Each repetition of the list is a week later. */
export const loadDemoDeadlines = async ({ dependencies, stores }: Runtime, vehicleIds: string[]): Promise<void> => {
  const today = toCalendarDate(dependencies.clock.getNow())
  for (const [index, vehicleId] of vehicleIds.entries()) {
    const delayDays = 7 * Math.floor(index / DEMO_DEADLINES.length)
    for (const { type, daysLeft, note = '' } of DEMO_DEADLINES[index % DEMO_DEADLINES.length]) {
      const dueDate = addCalendarDays(today, daysLeft + delayDays)
      await stores.deadlines
        .getState()
        .saveDeadline({ vehicleId, type, dueDate, note, reminderDays: [...REMINDER_OFFSETS] })
    }
  }
}
