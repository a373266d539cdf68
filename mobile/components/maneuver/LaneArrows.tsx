import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { G } from 'react-native-svg'
import { SPACING, type ColorName } from '@/config/theme.config'
import type { Lane } from '@/domain/routing/DrivingRoute'
import { useColors } from '@/hooks/useColors'
import { useLocale } from '@/hooks/useLocale'
import Arrow, { FADED_OPACITY } from './Arrow'
import { GRID_SIZE, LANE_SHAPES } from './arrowShapes'

interface LaneArrowsProps {
  lanes: Lane[]
  color: ColorName
}

const ARROW_SIZE = 44

/** The arrows painted on each lane. Those that the route follows are solid. */
const LaneArrows = ({ lanes, color }: LaneArrowsProps): ReactElement => {
  const colors = useColors()
  const { t } = useLocale()
  const laneNumbers = lanes.flatMap(({ activeDirection }, index) => (activeDirection ? [index + 1] : [])).join(', ')

  return (
    <View
      accessible
      role="img"
      aria-label={t('guidance.useLanes', { laneNumbers, laneCount: lanes.length })}
      style={styles.lanes}
    >
      {lanes.map(({ directions, activeDirection }, index) => (
        <View key={index} style={styles.lane}>
          <Svg width="100%" height={ARROW_SIZE} viewBox={`0 0 ${GRID_SIZE} ${GRID_SIZE}`}>
            <G opacity={FADED_OPACITY}>
              {directions.map((direction) => (
                <Arrow key={direction} shape={LANE_SHAPES[direction]} color={colors[color]} />
              ))}
            </G>
            {activeDirection && <Arrow shape={LANE_SHAPES[activeDirection]} color={colors[color]} />}
          </Svg>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  lanes: { flexDirection: 'row', justifyContent: 'center' },
  lane: { width: ARROW_SIZE + SPACING.sm, flexShrink: 1 },
})

export default LaneArrows
