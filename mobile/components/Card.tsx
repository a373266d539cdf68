import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { RADIUS, SPACING } from '@/config/theme.config'
import { useColors } from '@/hooks/useColors'
import Touchable, { type TouchableProps } from './Touchable'

/** The card is a control when `onPress` is set. */
interface CardProps extends TouchableProps {
  children: ReactNode
}

const Card = ({ children, style, onPress, ...touchableProps }: CardProps): ReactElement => {
  const colors = useColors()
  const cardStyle = [styles.card, { backgroundColor: colors.surface, borderColor: colors.outline }, style]
  if (!onPress) {
    return <View style={cardStyle}>{children}</View>
  }
  return (
    <Touchable onPress={onPress} style={cardStyle} {...touchableProps}>
      {children}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1, padding: SPACING.lg },
})

export default Card
