import { useId, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg'
import { useColors } from '@/hooks/useColors'

/** Fills its parent with the app bar's colour, glowing in the lower right corner, where no small text stands. */
const HeroBackground = (): ReactElement => {
  const colors = useColors()
  const gradientId = useId()
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={gradientId} gradientUnits="userSpaceOnUse" cx={0.95} cy={0.9} r={0.62}>
            <Stop offset={0} stopColor={colors.appBarGlow} />
            <Stop offset={1} stopColor={colors.appBar} />
          </RadialGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  )
}

export default HeroBackground
