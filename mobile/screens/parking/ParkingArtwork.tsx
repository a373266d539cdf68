import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Icon from '@/components/Icon'
import VehicleArtwork from '@/components/vehicleArtwork/VehicleArtwork'
import { RADIUS, SPACING } from '@/config/theme.config'
import { useColors } from '@/hooks/useColors'

/** A car beside a parking sign. */
const ParkingArtwork = (): ReactElement => {
  const colors = useColors()
  return (
    <View aria-hidden style={styles.artwork}>
      <VehicleArtwork bodyType="sedan" width={200} />
      <View style={styles.signpost}>
        <View style={[styles.sign, { backgroundColor: colors.info }]}>
          <Icon name="parking" size={32} color="onPrimary" />
        </View>
        <View style={[styles.pole, { backgroundColor: colors.outlineStrong }]} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  artwork: { flexDirection: 'row', alignItems: 'flex-end' },
  signpost: { alignItems: 'center', marginBottom: SPACING.xs },
  sign: { padding: 6, borderRadius: RADIUS.control },
  pole: { width: 4, height: 76 },
})

export default ParkingArtwork
