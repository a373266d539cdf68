import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import AppText from '@/components/AppText'
import Card from '@/components/Card'
import ChoiceChip from '@/components/ChoiceChip'
import { SPACING } from '@/config/theme.config'

interface PanelSectionProps {
  title: string
  children?: ReactNode
  /** Buttons below `children`, by label. */
  actions?: Record<string, () => unknown>
}

const PanelSection = ({ title, children, actions }: PanelSectionProps): ReactElement => (
  <Card style={styles.section}>
    <AppText role="heading" variant="bodyStrong">
      {title}
    </AppText>
    {children}
    {actions && (
      <View style={styles.actions}>
        {Object.entries(actions).map(([label, runAction]) => (
          <ChoiceChip key={label} label={label} onPress={runAction} />
        ))}
      </View>
    )}
  </Card>
)

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, padding: SPACING.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
})

export default PanelSection
