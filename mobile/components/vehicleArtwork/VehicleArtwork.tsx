import { useId, type ReactElement } from 'react'
import { View } from 'react-native'
import Svg, { Defs, Ellipse, G, LinearGradient, Path, Stop } from 'react-native-svg'
import type { BodyType } from '@/domain/vehicle/vehicle'
import { GLASS_COLORS, PART_COLORS, VEHICLE_PAINTS, type VehiclePaint } from './paints'
import { ARTWORK_HEIGHT, ARTWORK_WIDTH, GROUND_Y, VEHICLE_SHAPES } from './shapes'
import Wheel from './Wheel'

interface VehicleArtworkProps {
  bodyType: BodyType
  width: number
  paint?: VehiclePaint
}

const VehicleArtwork = ({ bodyType, width, paint = 'orange' }: VehicleArtworkProps): ReactElement => {
  const paintId = useId()
  const glassId = useId()
  const shape = VEHICLE_SHAPES[bodyType]
  const wheelbase = shape.frontAxleX - shape.rearAxleX
  const paintUrl = `url(#${paintId})`

  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * ARTWORK_HEIGHT) / ARTWORK_WIDTH}
        viewBox={`0 0 ${ARTWORK_WIDTH} ${ARTWORK_HEIGHT}`}
      >
        <Defs>
          <LinearGradient id={paintId} gradientUnits="userSpaceOnUse" x1={0} y1={0} x2={0} y2={GROUND_Y}>
            <Stop offset={0.36} stopColor={VEHICLE_PAINTS[paint].top} />
            <Stop offset={0.86} stopColor={VEHICLE_PAINTS[paint].bottom} />
          </LinearGradient>
          <LinearGradient id={glassId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={GLASS_COLORS.top} />
            <Stop offset={1} stopColor={GLASS_COLORS.bottom} />
          </LinearGradient>
        </Defs>

        <Ellipse
          cx={ARTWORK_WIDTH / 2}
          cy={GROUND_Y}
          rx={wheelbase * 0.8}
          ry={5}
          fill={PART_COLORS.shadow}
          fillOpacity={0.2}
        />
        <Path d={shape.body} fill={paintUrl} stroke={PART_COLORS.shadow} strokeOpacity={0.12} strokeWidth={0.8} />
        <Path d={shape.shoulderHighlight} fill={PART_COLORS.highlight} fillOpacity={0.3} />
        <Path d={shape.doorShadow} fill={PART_COLORS.shadow} fillOpacity={0.08} />
        <Path d={shape.windows} fill={`url(#${glassId})`} />
        <Path d={shape.headlight} fill={PART_COLORS.headlight} />
        <Path d={shape.taillight} fill={PART_COLORS.taillight} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={shape.pillars} stroke={paintUrl} strokeWidth={3.5} />
          <Path d={shape.seams} stroke={PART_COLORS.shadow} strokeOpacity={0.15} strokeWidth={1} />
          <Path d={shape.handles} stroke={PART_COLORS.shadow} strokeOpacity={0.3} strokeWidth={2.8} />
          <Path d={shape.runningLight} stroke={PART_COLORS.runningLight} strokeWidth={1.4} />
        </G>
        <Path d={shape.mirror} fill={paintUrl} stroke={PART_COLORS.shadow} strokeOpacity={0.25} strokeWidth={0.8} />
        <Path d={shape.trim} fill={PART_COLORS.trim} />
        <Wheel axleX={shape.rearAxleX} radius={shape.wheelRadius} />
        <Wheel axleX={shape.frontAxleX} radius={shape.wheelRadius} />
      </Svg>
    </View>
  )
}

export default VehicleArtwork
