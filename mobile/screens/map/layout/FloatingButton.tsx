import type { ComponentProps, ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import IconButton from '@/components/IconButton'
import { FLOATING_SHADOW, RADIUS } from '@/config/theme.config'
import { useColors } from '@/hooks/useColors'

const FloatingButton = ({ style, ...buttonProps }: ComponentProps<typeof IconButton>): ReactElement => {
  const colors = useColors()
  return (
    <IconButton
      color="text"
      {...buttonProps}
      style={[styles.button, { backgroundColor: colors.surface, borderColor: colors.outline }, style]}
    />
  )
}

const styles = StyleSheet.create({
  button: { width: 48, height: 48, borderRadius: RADIUS.pill, borderWidth: 1, boxShadow: FLOATING_SHADOW },
})

export default FloatingButton
