import type { Tone } from '@/config/theme.config'
import type { Urgency } from '@/domain/troubleCodes/troubleCode'
import type { IconName } from '../Icon'

export const URGENCY_STYLES: Record<Urgency, { tone: Tone; icon: IconName }> = {
  low: { tone: 'info', icon: 'information-outline' },
  medium: { tone: 'warning', icon: 'alert-outline' },
  high: { tone: 'danger', icon: 'alert-octagon-outline' },
}
