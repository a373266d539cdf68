import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import ChoiceChip from '@/components/ChoiceChip'
import SectionHeader from '@/components/SectionHeader'
import { DEADLINE_ICONS } from '@/config/deadlineStyles.config'
import { SPACING } from '@/config/theme.config'
import { DEADLINE_TYPES, type DeadlineType } from '@/domain/deadlines/deadline'
import type { Vehicle } from '@/domain/vehicle/vehicle'
import { useLocale } from '@/hooks/useLocale'
import { useDeadlineAccess } from './useDeadlineAccess'

interface DeadlineTypeChipsProps {
  vehicle: Vehicle
  value: DeadlineType
  onChange: (type: DeadlineType) => void
}

/** A locked type opens the Paywall, and is selected after a purchase. */
const DeadlineTypeChips = ({ vehicle, value, onChange }: DeadlineTypeChipsProps): ReactElement => {
  const { t } = useLocale()
  const { isTypeLocked, runWithTypeAccess } = useDeadlineAccess(vehicle)
  return (
    <>
      <SectionHeader title={t('deadlines.type')} />
      <View role="radiogroup" aria-label={t('deadlines.type')} style={styles.group}>
        {DEADLINE_TYPES.map((type) => (
          <ChoiceChip
            key={type}
            role="radio"
            aria-checked={type === value}
            accessibilityHint={isTypeLocked(type) ? t('common.needsSubscription') : undefined}
            label={t(`deadlines.${type}`)}
            icon={DEADLINE_ICONS[type]}
            trailingIcon={isTypeLocked(type) ? 'lock-outline' : undefined}
            isSelected={type === value}
            onPress={() => runWithTypeAccess(type, () => onChange(type))}
          />
        ))}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
})

export default DeadlineTypeChips
