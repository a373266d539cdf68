import { useId, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg'
import VehicleArtwork from '@/components/vehicleArtwork/VehicleArtwork'
import type { BodyType } from '@/domain/vehicle/vehicle'
import { useColors } from '@/hooks/useColors'

interface ScanArtworkProps {
  bodyType: BodyType
}

const ARTWORK_WIDTH = 252
const ARTWORK_HEIGHT = 96
const VIEWFINDER_PATH =
  'M2 22V12Q2 2 12 2H24M228 2H240Q250 2 250 12V22M250 74V84Q250 94 240 94H228M24 94H12Q2 94 2 84V74'
const BEAM_PATH = 'M176 4V92'

/** A vehicle in a viewfinder, with a scanning beam. */
const ScanArtwork = ({ bodyType }: ScanArtworkProps): ReactElement => {
  const { brand } = useColors()
  const gradientId = useId()
  return (
    <View aria-hidden style={styles.artwork}>
      <VehicleArtwork bodyType={bodyType} paint="silver" width={224} />
      <Svg width={ARTWORK_WIDTH} height={ARTWORK_HEIGHT} style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={0}>
            <Stop offset={0} stopColor={brand} stopOpacity={0} />
            <Stop offset={1} stopColor={brand} stopOpacity={0.4} />
          </LinearGradient>
        </Defs>
        <Rect x={104} y={4} width={72} height={88} fill={`url(#${gradientId})`} />
        <Path d={VIEWFINDER_PATH + BEAM_PATH} fill="none" stroke={brand} strokeWidth={3} strokeLinecap="round" />
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  artwork: { width: ARTWORK_WIDTH, height: ARTWORK_HEIGHT, alignItems: 'center', justifyContent: 'center' },
})

export default ScanArtwork
