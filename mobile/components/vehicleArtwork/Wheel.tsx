import type { ReactElement } from 'react'
import { Circle, G, Path } from 'react-native-svg'
import { PART_COLORS } from './paints'
import { GROUND_Y, WHEEL_SHAPE } from './shapes'

interface WheelProps {
  axleX: number
  radius: number
}

const Wheel = ({ axleX, radius }: WheelProps): ReactElement => (
  <G transform={`translate(${axleX} ${GROUND_Y - radius}) scale(${radius / WHEEL_SHAPE.tyreRadius})`}>
    <Path d={WHEEL_SHAPE.well} fill={PART_COLORS.wheelWell} />
    <Circle r={WHEEL_SHAPE.tyreRadius} fill={PART_COLORS.tyre} />
    <Circle r={WHEEL_SHAPE.rimRadius} fill={PART_COLORS.rim} />
    <Path d={WHEEL_SHAPE.rimOpenings} fill={PART_COLORS.rimOpening} />
    <Circle r={WHEEL_SHAPE.hubRadius} fill={PART_COLORS.hub} />
  </G>
)

export default Wheel
