import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import AppText from '@/components/AppText'
import ArtworkRow from '@/components/ArtworkRow'
import Card from '@/components/Card'
import LockMark from '@/components/LockMark'
import StatusChip from '@/components/StatusChip'
import ValueSummary from '@/components/ValueSummary'
import type { VehiclePaint } from '@/components/vehicleArtwork/paints'
import { SPACING } from '@/config/theme.config'
import { getVehicleAccess } from '@/domain/entitlement/access'
import { getVehicleName, type Vehicle } from '@/domain/vehicle/vehicle'
import { useAccess } from '@/hooks/useAccess'
import { useLocale } from '@/hooks/useLocale'
import { useMileageUnit } from '@/hooks/useMileageUnit'
import { formatVehicleSummary } from '@/lang/formatVehicle'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import DueDeadlineChip from '../deadlines/DueDeadlineChip'

interface VehicleCardProps {
  vehicle: Vehicle
}

/** The paint only tells cards apart; the app does not know a car's colour. */
const getPaint = ({ isPrimary, year }: Vehicle): VehiclePaint => {
  if (isPrimary) {
    return 'orange'
  }
  return year % 2 === 0 ? 'graphite' : 'silver'
}

const VehicleCard = ({ vehicle }: VehicleCardProps): ReactElement => {
  const locale = useLocale()
  const navigation = useAppNavigation()
  const { accessContext } = useAccess()
  const mileageUnit = useMileageUnit()

  return (
    <Card onPress={() => navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.names}>
          <AppText variant="subheading">{getVehicleName(vehicle)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {formatVehicleSummary(locale, vehicle, mileageUnit)}
          </AppText>
        </View>
        <View style={styles.marks}>
          <DueDeadlineChip vehicle={vehicle} />
          {vehicle.isPrimary && <StatusChip tone="primary" icon="star" label={locale.t('garage.primary')} />}
          {getVehicleAccess(accessContext, vehicle) === 'readOnly' && <LockMark />}
        </View>
      </View>
      <ArtworkRow bodyType={vehicle.bodyType} paint={getPaint(vehicle)} maxArtworkWidth={160}>
        <ValueSummary vehicle={vehicle} />
      </ArtworkRow>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  names: { maxWidth: '100%' },
  marks: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
})

export default VehicleCard
