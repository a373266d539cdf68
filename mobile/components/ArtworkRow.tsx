import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '@/config/theme.config'
import type { BodyType } from '@/domain/vehicle/vehicle'
import { useLayoutWidth } from '@/hooks/useLayoutWidth'
import type { VehiclePaint } from './vehicleArtwork/paints'
import VehicleArtwork from './vehicleArtwork/VehicleArtwork'

interface ArtworkRowProps {
  bodyType: BodyType
  paint: VehiclePaint
  maxArtworkWidth: number
  children: ReactNode
}

/** Text on the left, and a vehicle in the width that the text leaves free. */
const ArtworkRow = ({ bodyType, paint, maxArtworkWidth, children }: ArtworkRowProps): ReactElement => {
  const [artworkWidth, measureArtwork] = useLayoutWidth()
  return (
    <View style={styles.row}>
      <View style={styles.texts}>{children}</View>
      <View onLayout={measureArtwork} style={[styles.artwork, { maxWidth: maxArtworkWidth }]}>
        {artworkWidth > 0 && <VehicleArtwork bodyType={bodyType} paint={paint} width={artworkWidth} />}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  texts: { flexShrink: 1 },
  artwork: { flex: 1, minWidth: 100, aspectRatio: 300 / 110 },
})

export default ArtworkRow
