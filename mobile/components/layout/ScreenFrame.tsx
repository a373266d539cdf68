import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useColors } from '@/hooks/useColors'
import AppBar, { type AppBarProps } from './AppBar'
import ScreenFooter from './ScreenFooter'

export interface ScreenFrameProps extends AppBarProps {
  children: ReactNode
  /** Stays at the bottom of the screen, for its main action. */
  footer?: ReactNode
}

/** The app bar, a body that fills the screen without scrolling, and an optional footer. */
const ScreenFrame = ({ children, footer, ...appBarProps }: ScreenFrameProps): ReactElement => {
  const colors = useColors()
  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <AppBar {...appBarProps} />
      <View style={styles.fill}>{children}</View>
      {!!footer && <ScreenFooter>{footer}</ScreenFooter>}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
})

export default ScreenFrame
