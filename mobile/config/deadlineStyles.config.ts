import type { DeadlineStatus } from '@/domain/deadlines/deadline'
import type { Tone } from './theme.config'

export const DEADLINE_ICONS = {
  inspection: 'clipboard-check-outline',
  gas_cylinder: 'gas-cylinder',
  insurance: 'shield-car',
  oil: 'oil',
  tyres: 'tire',
} as const

export const DEADLINE_TONES: Record<DeadlineStatus, Tone> = {
  overdue: 'danger',
  dueSoon: 'warning',
  upcoming: 'success',
  done: 'neutral',
}
