import { Children, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { SPACING } from '@/config/theme.config'

interface FieldRowProps {
  children: ReactNode
}

const MIN_FIELD_WIDTH = 150

/** Places fields side by side, and stacks them on a narrow screen or with large text. */
const FieldRow = ({ children }: FieldRowProps): ReactElement => {
  const { fontScale } = useWindowDimensions()
  const cellStyle = { flexGrow: 1, flexShrink: 1, flexBasis: MIN_FIELD_WIDTH * fontScale }
  return (
    <View style={styles.row}>{Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}</View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
})

export default FieldRow
