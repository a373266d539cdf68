import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import AppText from '@/components/AppText'
import Icon from '@/components/Icon'
import LockMark from '@/components/LockMark'
import Touchable from '@/components/Touchable'
import { DEADLINE_ICONS } from '@/config/deadlineStyles.config'
import { RADIUS, SPACING } from '@/config/theme.config'
import { DEADLINE_TYPES, type DeadlineType } from '@/domain/deadlines/deadline'
import type { Vehicle } from '@/domain/vehicle/vehicle'
import { useColors } from '@/hooks/useColors'
import { useLocale } from '@/hooks/useLocale'
import type { MessageKey } from '@/lang/i18n'
import { useDeadlineAccess } from './useDeadlineAccess'

interface DeadlineTypePickerProps {
  vehicle: Vehicle
  value: DeadlineType
  onChange: (type: DeadlineType) => void
}

/** Two tiles share the first row and three the second. Each `minWidth` fits the longest Georgian word of its row. */
const WIDE_TILE_COUNT = 2
const WIDE_TILE = { flexBasis: '45%', minWidth: 134 } as const
const NARROW_TILE = { flexBasis: '30%', minWidth: 76 } as const

const TILE_LABEL_KEYS: Record<DeadlineType, MessageKey> = {
  inspection: 'deadlines.inspection',
  gas_cylinder: 'deadlines.gas_cylinder',
  insurance: 'deadlines.insurance',
  oil: 'deadlines.oilTile',
  tyres: 'deadlines.tyresTile',
}

/** A locked type opens the Paywall, and is selected after a purchase. */
const DeadlineTypePicker = ({ vehicle, value, onChange }: DeadlineTypePickerProps): ReactElement => {
  const colors = useColors()
  const { t } = useLocale()
  const { fontScale } = useWindowDimensions()
  const { isTypeLocked, runWithTypeAccess } = useDeadlineAccess(vehicle)

  const renderTile = (type: DeadlineType, index: number): ReactElement => {
    const isSelected = type === value
    const { flexBasis, minWidth } = index < WIDE_TILE_COUNT ? WIDE_TILE : NARROW_TILE
    const stateStyle = isSelected
      ? [styles.selected, { backgroundColor: colors.primaryTint, borderColor: colors.primary }]
      : { backgroundColor: colors.surface, borderColor: colors.outlineStrong }
    return (
      <Touchable
        key={type}
        role="radio"
        aria-checked={isSelected}
        onPress={() => runWithTypeAccess(type, () => onChange(type))}
        style={[styles.tile, stateStyle, { flexBasis, minWidth: minWidth * fontScale }]}
      >
        <Icon name={DEADLINE_ICONS[type]} size={28} color={isSelected ? 'primary' : 'textSecondary'} />
        <AppText variant="captionStrong" color={isSelected ? 'primary' : 'text'} isCentered>
          {t(TILE_LABEL_KEYS[type])}
        </AppText>
        <View style={styles.lock}>{isTypeLocked(type) && <LockMark />}</View>
      </Touchable>
    )
  }

  return (
    <View role="radiogroup" aria-label={t('deadlines.type')} style={styles.group}>
      {DEADLINE_TYPES.map(renderTile)}
    </View>
  )
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  selected: { paddingVertical: SPACING.md - 1, borderWidth: 2 },
  lock: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
})

export default DeadlineTypePicker
