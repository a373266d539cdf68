import type { AppDriver } from './AppDriver'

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
