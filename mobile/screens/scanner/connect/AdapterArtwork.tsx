import type { ReactElement } from 'react'
import { View } from 'react-native'
import Svg, { Circle, G, Path, Rect } from 'react-native-svg'
import { useColors } from '@/hooks/useColors'

const PIN_XS = Array.from({ length: 8 }, (_, index) => 27 + index * 8)
const PIN_ROW_YS = [38, 52]
const WAVES_PATH = 'M128 36Q134 44 128 52M139 29Q150 44 139 59M150 22Q166 44 150 66'

/** An adapter's 16-pin plug, radio waves and a phone. */
const AdapterArtwork = (): ReactElement => {
  const colors = useColors()
  return (
    <View aria-hidden style={{ alignItems: 'center' }}>
      <Svg width={228} height={88}>
        <Rect x={2} y={12} width={110} height={64} rx={14} fill={colors.brand} />
        <Circle cx={57} cy={21} r={3} fill={colors.brandTint} />
        <Path
          d="M21 34H93L87 63H27Z"
          fill={colors.surface}
          stroke={colors.surface}
          strokeWidth={9}
          strokeLinejoin="round"
        />
        {PIN_ROW_YS.flatMap((y) =>
          PIN_XS.map((x) => (
            <Rect key={`${x},${y}`} x={x} y={y} width={4} height={7} rx={1} fill={colors.textSecondary} />
          )),
        )}
        <Rect
          x={178}
          y={3}
          width={47}
          height={82}
          rx={10}
          fill={colors.primaryTint}
          stroke={colors.textSecondary}
          strokeWidth={3}
        />
        <G fill="none" stroke={colors.brand} strokeWidth={3} strokeLinecap="round" strokeLinejoin="round">
          <Path d={WAVES_PATH} />
          <Path d="M186 45H193L198 33L205 55L210 45H217" />
        </G>
      </Svg>
    </View>
  )
}

export default AdapterArtwork
