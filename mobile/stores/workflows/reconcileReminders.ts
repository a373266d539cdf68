import { planReminders } from '@/domain/deadlines/reminderPlan'
import { LOCALES } from '@/lang/locale'
import type { Runtime } from '@/runtime/createRuntime'

/** Brings the system's scheduled reminders in line with the stored deadlines. Never rejects. */
export const reconcileReminders = ({ dependencies, stores }: Runtime): Promise<void> => {
  const { deadlines, garage, reminders, settings } = stores
  const plan = planReminders(deadlines.getState().deadlines, garage.getState().vehicles, dependencies.clock.getNow())
  return reminders.getState().applyPlan(plan, LOCALES[settings.getState().language])
}
