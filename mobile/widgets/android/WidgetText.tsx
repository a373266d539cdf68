import type { ReactElement } from 'react'
import { TextWidget, type HexColor, type TextWidgetStyle } from 'react-native-android-widget'
import { FONTS } from '@/config/theme.config'

interface WidgetTextProps {
  text: string
  size: number
  color: HexColor
  isStrong?: boolean
  /** Takes the full width, and shrinks the font where other texts are truncated. */
  isFitted?: boolean
  lineCount?: number
  style?: TextWidgetStyle
}

const LINE_HEIGHT_RATIO = 1.3

const WidgetText = ({ text, size, color, isStrong, isFitted, lineCount = 1, style }: WidgetTextProps): ReactElement => (
  <TextWidget
    text={text}
    maxLines={lineCount}
    truncate={isFitted ? undefined : 'END'}
    allowFontScaling={false}
    style={{
      color,
      fontSize: size,
      fontFamily: isStrong ? FONTS.semiBold : FONTS.regular,
      ...(isFitted && {
        adjustsFontSizeToFit: true,
        width: 'match_parent',
        height: Math.ceil(size * LINE_HEIGHT_RATIO),
      }),
      ...style,
    }}
  />
)

export default WidgetText
