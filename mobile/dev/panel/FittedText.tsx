import type { ReactElement } from 'react'
import { StyleSheet, Text, View, type TextStyle } from 'react-native'
import { useLayoutWidth } from '@/hooks/useLayoutWidth'

interface FittedTextProps {
  text: string
  style: TextStyle
}

/** One line that shrinks to its container, since react-native-web lacks `adjustsFontSizeToFit`. */
const FittedText = ({ text, style: { width, height, ...textStyle } }: FittedTextProps): ReactElement => {
  const [containerWidth, measureContainer] = useLayoutWidth()
  const [textWidth, measureText] = useLayoutWidth()
  const scale = textWidth > containerWidth ? containerWidth / textWidth : 1
  return (
    <View onLayout={measureContainer} style={[styles.container, { width, height }]}>
      <Text numberOfLines={1} onLayout={measureText} style={[textStyle, styles.text, { transform: [{ scale }] }]}>
        {text}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', overflow: 'hidden' },
  text: { flexShrink: 0, maxWidth: 1000, transformOrigin: 'left' },
})

export default FittedText
