import type { ReactElement } from 'react'
import { G, Path } from 'react-native-svg'
import { GRID_SIZE, type ArrowShape } from './arrowShapes'

interface ArrowProps {
  shape: ArrowShape
  color: string
}

export const FADED_OPACITY = 0.4

/** Draws inside an Svg whose view box is the shapes' grid. */
const Arrow = ({ shape: { path, head, otherRoadsPath, isMirrored, isThin }, color }: ArrowProps): ReactElement => (
  <G
    transform={isMirrored ? `translate(${GRID_SIZE} 0) scale(-1 1)` : undefined}
    fill="none"
    stroke={color}
    strokeWidth={isThin ? 4.5 : 6.5}
    strokeLinejoin="round"
  >
    {!!otherRoadsPath && <Path d={otherRoadsPath} opacity={FADED_OPACITY} />}
    <Path d={path} />
    <Path
      d={isThin ? 'M-6 0H6L0 -8Z' : 'M-9.5 0H9.5L0 -12Z'}
      transform={`translate(${head.x} ${head.y}) rotate(${head.angleDeg})`}
      fill={color}
      strokeWidth={2}
    />
  </G>
)

export default Arrow
