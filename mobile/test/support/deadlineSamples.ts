import { PRIUS } from './samples'

export const VEHICLE = { ...PRIUS, id: 'prius', isPrimary: true, createdAt: '2027-01-01T00:00:00.000Z' }

export const INSPECTION = { type: 'inspection', dueDate: '2027-01-15', reminderDays: [7, 3, 1], note: '' }

export const createDeadline = (changes = {}) => ({
  ...INSPECTION,
  id: 'deadline',
  vehicleId: VEHICLE.id,
  isDone: false,
  dueDateSetOn: '2026-12-01',
  ...changes,
})
