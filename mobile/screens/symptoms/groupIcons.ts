import type { IconName } from '@/components/Icon'
import type { SymptomGroup } from '@/domain/symptoms/symptom'

export const GROUP_ICONS: Record<SymptomGroup, IconName> = {
  sounds: 'ear-hearing',
  smells: 'scent',
  smoke: 'smoke',
  leaks: 'water-outline',
  vibration: 'sine-wave',
  starting: 'key-variant',
  braking: 'car-brake-alert',
  lights: 'engine-outline',
}
