import type { ReactElement } from 'react'
import Svg, { Text } from 'react-native-svg'
import { FONTS, type ColorName } from '@/config/theme.config'
import type { Maneuver } from '@/domain/routing/DrivingRoute'
import { useColors } from '@/hooks/useColors'
import Icon from '../Icon'
import Arrow from './Arrow'
import { getManeuverShape, GRID_SIZE } from './arrowShapes'

interface ManeuverIconProps {
  maneuver: Maneuver
  size?: number
  color?: ColorName
}

/** Decorative: the instruction beside it carries the label. */
const ManeuverIcon = ({ maneuver, size = 32, color = 'text' }: ManeuverIconProps): ReactElement => {
  const colors = useColors()
  if (maneuver.type === 'depart' || maneuver.type === 'arrive') {
    return <Icon name={maneuver.type === 'depart' ? 'navigation' : 'flag-checkered'} size={size} color={color} />
  }
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${GRID_SIZE} ${GRID_SIZE}`}>
      <Arrow shape={getManeuverShape(maneuver)} color={colors[color]} />
      {maneuver.roundaboutExit && (
        <Text x={24} y={28} textAnchor="middle" fontFamily={FONTS.semiBold} fontSize={12} fill={colors[color]}>
          {maneuver.roundaboutExit.exitNumber}
        </Text>
      )}
    </Svg>
  )
}

export default ManeuverIcon
