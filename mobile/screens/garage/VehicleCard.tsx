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
import { getIdentifier, getVehicleName, type Vehicle } from '@/domain/vehicle/vehicle'
import { useAccess } from '@/hooks/useAccess'
import { useLocale } from '@/hooks/useLocale'
import { useMileageUnit } from '@/hooks/useMileageUnit'
import { useVehicles } from '@/hooks/useVehicles'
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
  const otherVehicles = useVehicles().filter(({ id }) => id !== vehicle.id)
  const isNameShared = otherVehicles.some(({ make, model }) => make === vehicle.make && model === vehicle.model)
  const identifier = getIdentifier(vehicle)

  return (
    <Card onPress={() => navigation.navigate('VehicleDetail', { vehicleId: vehicle.id })} style={styles.card}>
      <View style={styles.fullWidth}>
        <View style={styles.header}>
          <AppText variant="subheading" style={styles.name}>
            {getVehicleName(vehicle)}
          </AppText>
          {vehicle.isPrimary && otherVehicles.length > 0 && (
            <StatusChip tone="primary" icon="star" label={locale.t('garage.primary')} />
          )}
          {getVehicleAccess(accessContext, vehicle) === 'readOnly' && <LockMark />}
        </View>
        <AppText variant="caption" color="textSecondary">
          {formatVehicleSummary(locale, vehicle, mileageUnit)}
        </AppText>
        {identifier !== null && isNameShared && (
          <AppText variant="caption" color="textSecondary">
            {identifier}
          </AppText>
        )}
      </View>
      <DueDeadlineChip vehicle={vehicle} />
      <ArtworkRow bodyType={vehicle.bodyType} paint={getPaint(vehicle)} maxArtworkWidth={160}>
        <ValueSummary vehicle={vehicle} />
      </ArtworkRow>
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { alignItems: 'flex-start', gap: SPACING.sm },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  name: { flexGrow: 1, flexBasis: '55%' },
  fullWidth: { alignSelf: 'stretch' },
})

export default VehicleCard
