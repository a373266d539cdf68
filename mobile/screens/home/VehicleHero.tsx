import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import AppText from '@/components/AppText'
import ArtworkRow from '@/components/ArtworkRow'
import HeroBackground from '@/components/HeroBackground'
import Icon from '@/components/Icon'
import Touchable from '@/components/Touchable'
import ValueSummary from '@/components/ValueSummary'
import { RADIUS, SPACING } from '@/config/theme.config'
import { getVehicleName, type Vehicle } from '@/domain/vehicle/vehicle'
import { useColors } from '@/hooks/useColors'
import { useLocale } from '@/hooks/useLocale'
import { useMileageUnit } from '@/hooks/useMileageUnit'
import { formatVehicleSummary } from '@/lang/formatVehicle'
import { useAppNavigation } from '@/navigation/useAppNavigation'

interface VehicleHeroProps {
  vehicle: Vehicle
}

/** How far the next card reaches up over the hero. */
const OVERLAP = 30

const VehicleHero = ({ vehicle }: VehicleHeroProps): ReactElement => {
  const colors = useColors()
  const locale = useLocale()
  const navigation = useAppNavigation()
  const mileageUnit = useMileageUnit()

  return (
    <View style={[styles.hero, { backgroundColor: colors.appBar }]}>
      <HeroBackground />
      <Touchable onPress={() => navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })} style={styles.content}>
        <View style={styles.header}>
          <View style={styles.names}>
            <AppText variant="heading" color="onAppBar">
              {getVehicleName(vehicle)}
            </AppText>
            <AppText variant="caption" color="onAppBar">
              {formatVehicleSummary(locale, vehicle, mileageUnit)}
            </AppText>
          </View>
          <Icon name="chevron-right" color="onAppBar" />
        </View>
        <ArtworkRow bodyType={vehicle.bodyType} paint="white" maxArtworkWidth={200}>
          <ValueSummary vehicle={vehicle} isHero />
        </ArtworkRow>
      </Touchable>
    </View>
  )
}

const styles = StyleSheet.create({
  hero: {
    marginTop: -SPACING.lg,
    marginHorizontal: -SPACING.lg,
    marginBottom: -OVERLAP - SPACING.md,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: OVERLAP + SPACING.lg },
  header: { flexDirection: 'row', alignItems: 'center' },
  names: { flex: 1 },
})

export default VehicleHero
