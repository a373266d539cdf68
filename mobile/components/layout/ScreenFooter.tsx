import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '@/config/theme.config'
import { useColors } from '@/hooks/useColors'
import { useBottomInset } from './useBottomInset'

interface ScreenFooterProps {
  children: ReactNode
}

const ScreenFooter = ({ children }: ScreenFooterProps): ReactElement => {
  const colors = useColors()
  const paddingBottom = useBottomInset() + SPACING.md
  return (
    <View style={[styles.footer, { backgroundColor: colors.background, borderColor: colors.outline, paddingBottom }]}>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, borderTopWidth: 1 },
})

export default ScreenFooter
