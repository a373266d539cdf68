import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { RADIUS, SPACING, TOUCH_TARGET, type ColorName } from '@/config/theme.config'
import { useColors } from '@/hooks/useColors'
import AppText from '../AppText'
import Icon from '../Icon'
import Touchable from '../Touchable'

export interface CostPart {
  label: string
  /** Unique among a card's parts. */
  color: ColorName
  /** Sets the part's share of the bar. */
  amount: number
  amountText: string
  caption?: string
  /** The arithmetic, which a tap on the row shows. */
  detailLines?: string[]
}

const CostRow = ({ label, color, amountText, caption, detailLines }: CostPart): ReactElement => {
  const colors = useColors()
  const [isExpanded, setIsExpanded] = useState(false)
  const content = (
    <>
      <View style={[styles.dot, { backgroundColor: colors[color] }]} />
      <View style={styles.label}>
        <AppText>{label}</AppText>
        {!!caption && (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        )}
      </View>
      <AppText variant="bodyStrong">{amountText}</AppText>
    </>
  )

  if (!detailLines) {
    return <View style={styles.row}>{content}</View>
  }
  return (
    <>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.row}>
        {content}
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} color="textSecondary" />
      </Touchable>
      {isExpanded && (
        <View style={[styles.details, { backgroundColor: colors.background }]}>
          {detailLines.map((line) => (
            <AppText key={line} variant="caption">
              {line}
            </AppText>
          ))}
        </View>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  dot: { width: 10, height: 10, borderRadius: 5 },
  label: { flex: 1 },
  details: { gap: SPACING.xs, marginBottom: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.control },
})

export default CostRow
