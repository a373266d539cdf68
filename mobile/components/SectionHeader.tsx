import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACING, TOUCH_TARGET } from '@/config/theme.config'
import AppText from './AppText'
import TextButton, { type TextButtonProps } from './TextButton'

interface SectionHeaderProps {
  title: string
  action?: TextButtonProps
}

const SectionHeader = ({ title, action }: SectionHeaderProps): ReactElement => (
  <View style={styles.header}>
    <AppText role="heading" variant="subheading" style={styles.title}>
      {title}
    </AppText>
    {action && <TextButton {...action} />}
  </View>
)

const styles = StyleSheet.create({
  header: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    marginTop: -SPACING.xs,
    marginBottom: -SPACING.sm,
  },
  title: { flexShrink: 1, paddingVertical: SPACING.sm },
})

export default SectionHeader
