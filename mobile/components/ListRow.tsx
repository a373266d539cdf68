import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { CONTROL_HEIGHT, SPACING, type Tone } from '@/config/theme.config'
import { useColors } from '@/hooks/useColors'
import { useIsLargeText } from '@/hooks/useIsLargeText'
import AppText from './AppText'
import Icon, { type IconName } from './Icon'
import IconBadge from './IconBadge'
import LockMark from './LockMark'
import StatusChip, { type StatusChipProps } from './StatusChip'
import Touchable from './Touchable'

interface ListRowProps {
  title: string
  subtitle?: string
  icon?: IconName
  tone?: Tone
  /** A chip on the title's line or, in a narrow window, below the subtitle. */
  status?: StatusChipProps
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode
  isLocked?: boolean
  onPress?: () => void
}

const MIN_INLINE_STATUS_WIDTH = 375

const ListRow = ({ title, subtitle, icon, tone, status, trailing, isLocked, onPress }: ListRowProps): ReactElement => {
  const colors = useColors()
  const isLargeText = useIsLargeText()
  const { width, fontScale } = useWindowDimensions()
  const isStatusBelow = width < MIN_INLINE_STATUS_WIDTH * fontScale
  const rowStyle = [styles.row, { borderColor: colors.outline }]
  const content = (
    <>
      {icon && !isLargeText && <IconBadge icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText variant="bodyStrong" style={styles.title}>
            {title}
          </AppText>
          {status && !isStatusBelow && <StatusChip {...status} />}
        </View>
        {!!subtitle && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
        {status && isStatusBelow && (
          <View style={styles.statusLine}>
            <StatusChip {...status} />
          </View>
        )}
      </View>
      {isLocked && <LockMark />}
      {trailing ??
        (onPress && !isLocked && (
          <View style={styles.chevron}>
            <Icon name="chevron-right" color="textSecondary" />
          </View>
        ))}
    </>
  )
  return onPress ? (
    <Touchable onPress={onPress} style={rowStyle}>
      {content}
    </Touchable>
  ) : (
    <View style={rowStyle}>{content}</View>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
  },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  title: { flexShrink: 1 },
  statusLine: { flexDirection: 'row', marginTop: SPACING.xs },
  // The glyph has wide margins of its own.
  chevron: { marginLeft: -SPACING.sm, marginRight: -SPACING.xs },
})

export default ListRow
