import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Circle, Path } from 'react-native-svg'
import type { MapPadding } from '@/adapters/mapView/MapView'
import { LIGHT_COLORS } from '@/config/theme.config'
import { VEHICLE_ARROW } from '@/domain/mapStyle/vehicleArrow'

interface FollowArrowProps {
  cameraPadding: MapPadding
  isEstimated?: boolean
}

const { size, path, fill, outline, outlineWidth, haloOpacity } = VEHICLE_ARROW

/** Stands still at the camera's centre while the map moves under it. A map symbol would jump with each GPS fix. */
const FollowArrow = ({ cameraPadding, isEstimated }: FollowArrowProps): ReactElement => (
  <View style={[styles.area, cameraPadding]}>
    <Svg width={size} height={size}>
      <Circle cx={size / 2} cy={size / 2} r={size / 2} fill={fill} opacity={haloOpacity} />
      <Path
        d={path}
        fill={isEstimated ? LIGHT_COLORS.textSecondary : fill}
        stroke={outline}
        strokeWidth={outlineWidth}
        strokeLinejoin="round"
      />
    </Svg>
  </View>
)

const styles = StyleSheet.create({
  area: { position: 'absolute', alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
})

export default FollowArrow
