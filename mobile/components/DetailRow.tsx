import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '@/config/theme.config'
import { useColors } from '@/hooks/useColors'
import AppText from './AppText'

interface DetailRowProps {
  label: string
  value: string
}

const DetailRow = ({ label, value }: DetailRowProps): ReactElement => {
  const colors = useColors()
  return (
    <View style={[styles.row, { borderColor: colors.outline }]}>
      <AppText color="textSecondary">{label}</AppText>
      <AppText variant="bodyStrong" selectable style={styles.value}>
        {value}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
  },
  value: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
})

export default DetailRow
