import type { ComponentProps, ReactElement } from 'react'
import type { ViewStyle } from 'react-native'
import { CONTROL_HEIGHT, RADIUS } from '@/config/theme.config'
import IconButton from '../IconButton'
import { useFloatingSurface } from './useFloatingSurface'

export const FLOATING_BUTTON_SHAPE: ViewStyle = {
  width: CONTROL_HEIGHT,
  height: CONTROL_HEIGHT,
  borderRadius: RADIUS.pill,
}

const FloatingButton = ({ style, ...buttonProps }: ComponentProps<typeof IconButton>): ReactElement => {
  const surface = useFloatingSurface()
  return <IconButton color="text" {...buttonProps} style={[FLOATING_BUTTON_SHAPE, surface, style]} />
}

export default FloatingButton
