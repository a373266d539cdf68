import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg'
import Icon from '@/components/Icon'
import { FONTS, SPACING } from '@/config/theme.config'
import { useColors } from '@/hooks/useColors'
import { useLocale } from '@/hooks/useLocale'
import RotatingLayer from './RotatingLayer'

interface CompassDialProps {
  /** Clockwise from the top; null shows a car in place of the arrow. */
  arrowDeg: number | null
  headingDeg: number
}

const RADIUS = 124
const SVG_PROPS = {
  width: 2 * RADIUS,
  height: 2 * RADIUS,
  viewBox: `${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`,
}

const createTickPath = (tickCount: number, tickLength: number): string =>
  Array.from({ length: tickCount }, (_, index) => {
    const angle = (2 * Math.PI * index) / tickCount
    const formatPoint = (radius: number): string =>
      `${(radius * Math.sin(angle)).toFixed(1)} ${(radius * Math.cos(angle)).toFixed(1)}`
    return `M${formatPoint(RADIUS)}L${formatPoint(RADIUS - tickLength)}`
  }).join('')

const MINOR_TICKS = createTickPath(60, 7)
const MAJOR_TICKS = createTickPath(12, 12)

const CompassDial = ({ arrowDeg, headingDeg }: CompassDialProps): ReactElement => {
  const colors = useColors()
  const { t } = useLocale()
  return (
    <View aria-hidden style={styles.dial}>
      <RotatingLayer angleDeg={-headingDeg}>
        <Svg {...SVG_PROPS}>
          <Path d={MINOR_TICKS} stroke={colors.outlineStrong} strokeWidth={1.5} />
          <Path d={MAJOR_TICKS} stroke={colors.textSecondary} strokeWidth={2} />
          <Circle r={92} fill={colors.primaryTint} />
          <SvgText y={-97} textAnchor="middle" fontSize={14} fontFamily={FONTS.semiBold} fill={colors.text}>
            {t('parking.northMark')}
          </SvgText>
        </Svg>
      </RotatingLayer>
      {arrowDeg === null ? (
        <Icon name="car" size={88} color="primary" />
      ) : (
        <RotatingLayer angleDeg={arrowDeg}>
          <Svg {...SVG_PROPS}>
            <Path d="M0 -76L-46 54L0 30Z" fill={colors.brand} />
            <Path d="M0 -76L46 54L0 30Z" fill={colors.primary} />
          </Svg>
        </RotatingLayer>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  dial: {
    width: 2 * RADIUS,
    height: 2 * RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.lg,
    overflow: 'hidden',
  },
})

export default CompassDial
