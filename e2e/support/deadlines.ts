import type { AppDriver } from './AppDriver'

/** Friday morning in Tbilisi, before the hour of reminders. */
export const NOW = '2027-01-08T09:12:00+04:00'

/** Stores an inspection of the first vehicle, due in 7 days, amended by `changes`. Resolves to its id. */
export const addDeadline = (app: AppDriver, changes: object = {}): Promise<string> =>
  app.page.evaluate((details) => testHandle.runtime.stores.deadlines.getState().saveDeadline(details), {
    vehicleId: app.vehicleIds[0],
    type: 'inspection',
    dueDate: '2027-01-15',
    reminderDays: [7, 3, 1],
    note: '',
    ...changes,
  })

export const selectDate = async (app: AppDriver, label: string, date: string) => {
  await app.pressButton(label)
  await app.getField(label).fill(date)
  await app.pressButton(/^Done$/)
}
