import type { ReactElement } from 'react'
import { Text, type TextProps } from 'react-native'
import { TEXT_STYLES, type ColorName, type TextVariant } from '@/config/theme.config'
import { useColors } from '@/hooks/useColors'

interface AppTextProps extends TextProps {
  variant?: TextVariant
  color?: ColorName
  isCentered?: boolean
}

const MAX_FONT_SCALE = 1.6

const AppText = ({ variant = 'body', color = 'text', isCentered, style, ...textProps }: AppTextProps): ReactElement => {
  const colors = useColors()
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color: colors[color] }, isCentered && { textAlign: 'center' }, style]}
      {...textProps}
    />
  )
}

export default AppText
