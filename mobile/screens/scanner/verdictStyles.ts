import type { IconName } from '@/components/Icon'
import type { Tone } from '@/config/theme.config'
import type { Verdict } from '@/domain/obd/scan'
import type { MessageKey } from '@/lang/i18n'

interface VerdictStyle {
  titleKey: MessageKey
  tone: Tone
  icon: IconName
}

const VERDICT_STYLES: Record<Verdict | 'none', VerdictStyle> = {
  ok: { titleKey: 'scanner.verdict_ok', tone: 'success', icon: 'check-circle' },
  caution: { titleKey: 'scanner.verdict_caution', tone: 'warning', icon: 'alert-circle' },
  stop: { titleKey: 'scanner.verdict_stop', tone: 'danger', icon: 'alert-octagon' },
  none: { titleKey: 'scanner.verdict_none', tone: 'neutral', icon: 'help-circle' },
}

export const getVerdictStyle = (verdict: Verdict | null): VerdictStyle => VERDICT_STYLES[verdict ?? 'none']
