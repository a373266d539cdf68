import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle, Rect, Text as SvgText } from 'react-native-svg'
import AppText from '@/components/AppText'
import { FONTS, SPACING } from '@/config/theme.config'
import { clampNumber } from '@/domain/numbers/clampNumber'
import { getPriceAxis } from '@/domain/valuation/priceAxis'
import type { Valuation } from '@/domain/valuation/valuation'
import { useColors } from '@/hooks/useColors'
import { useLayoutWidth } from '@/hooks/useLayoutWidth'
import { useLocale } from '@/hooks/useLocale'

interface PriceSpreadProps {
  valuation: Valuation
}

const HEIGHT = 78
const AXIS_Y = 39
const AXIS_MARGIN = 10
const LABEL_WIDTH = 72

/** The listings' prices as dots on an axis, with the median and the band between the quartiles. */
const PriceSpread = ({ valuation }: PriceSpreadProps): ReactElement | null => {
  const colors = useColors()
  const { t, formatGel } = useLocale()
  const [width, measureWidth] = useLayoutWidth()
  const { medianGel, lowerQuartileGel, upperQuartileGel, priceSampleGel } = valuation
  if (medianGel === null || lowerQuartileGel === null || upperQuartileGel === null) {
    return null
  }

  const getAxisFraction = getPriceAxis(priceSampleGel, lowerQuartileGel, upperQuartileGel)
  const getX = (priceGel: number): number => AXIS_MARGIN + getAxisFraction(priceGel) * (width - 2 * AXIS_MARGIN)
  const [lowerX, medianX, upperX] = [lowerQuartileGel, medianGel, upperQuartileGel].map(getX)
  const lowerLabelX = clampNumber(
    Math.min(lowerX, medianX - LABEL_WIDTH / 2),
    LABEL_WIDTH / 2,
    width - 1.5 * LABEL_WIDTH,
  )
  const upperLabelX = clampNumber(upperX, lowerLabelX + LABEL_WIDTH, width - LABEL_WIDTH / 2)
  const labelProps = {
    textAnchor: 'middle',
    fontSize: 12,
    fontFamily: FONTS.regular,
    fill: colors.textSecondary,
  } as const

  return (
    <View style={styles.spread}>
      <View aria-hidden onLayout={measureWidth} style={styles.chart}>
        {width > 0 && (
          <Svg width={width} height={HEIGHT}>
            <Rect y={AXIS_Y - 4} width={width} height={8} rx={4} fill={colors.surfaceMuted} />
            <Rect
              x={lowerX - 8}
              y={AXIS_Y - 10}
              width={upperX - lowerX + 16}
              height={20}
              rx={10}
              fill={colors.brandTint}
            />
            {priceSampleGel.map((priceGel, index) => (
              <Circle
                key={index}
                cx={getX(priceGel)}
                cy={AXIS_Y}
                r={5}
                fill={colors.brand}
                stroke={colors.surface}
                strokeWidth={1.5}
              />
            ))}
            <Rect x={medianX - 1} y={AXIS_Y - 19} width={2} height={36} rx={1} fill={colors.text} />
            <SvgText
              {...labelProps}
              x={clampNumber(medianX, LABEL_WIDTH / 2, width - LABEL_WIDTH / 2)}
              y={12}
              fontFamily={FONTS.semiBold}
              fill={colors.text}
            >
              {t('valuation.median')}
            </SvgText>
            <SvgText {...labelProps} x={lowerLabelX} y={HEIGHT - 5}>
              {formatGel(lowerQuartileGel)}
            </SvgText>
            <SvgText {...labelProps} x={upperLabelX} y={HEIGHT - 5}>
              {formatGel(upperQuartileGel)}
            </SvgText>
          </Svg>
        )}
      </View>
      <AppText variant="caption" color="textSecondary">
        {t('valuation.middleHalf', { from: formatGel(lowerQuartileGel), to: formatGel(upperQuartileGel) })}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  spread: { gap: SPACING.sm, marginVertical: SPACING.md },
  chart: { height: HEIGHT },
})

export default PriceSpread
