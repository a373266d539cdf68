import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import AppText from '@/components/AppText'
import IconBadge from '@/components/IconBadge'
import ListCard from '@/components/ListCard'
import ListRow from '@/components/ListRow'
import { DEADLINE_ICONS } from '@/config/deadlineStyles.config'
import { SPACING } from '@/config/theme.config'
import type { VehicleDeadline } from '@/domain/deadlines/deadline'
import { getVehicleName } from '@/domain/vehicle/vehicle'
import { useLocale } from '@/hooks/useLocale'
import { formatDateHeading } from '@/lang/formatDeadline'
import { joinCaption } from '@/lang/locale'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useCountdown } from './useCountdown'

const DeadlineSummaryCard = ({ deadline, vehicle }: VehicleDeadline): ReactElement => {
  const locale = useLocale()
  const navigation = useAppNavigation()
  const { label, tone } = useCountdown(deadline)
  return (
    <ListCard>
      <View style={styles.summary}>
        {deadline.isDone ? (
          <IconBadge isLarge icon="check" tone="success" />
        ) : (
          <IconBadge isLarge icon={DEADLINE_ICONS[deadline.type]} tone={tone} />
        )}
        <View>
          <AppText aria-live="polite" variant="figure" color={tone === 'danger' ? 'danger' : 'text'} isCentered>
            {label}
          </AppText>
          <AppText color="textSecondary" isCentered>
            {formatDateHeading(locale, deadline.dueDate, 'EEEE, d MMMM yyyy')}
          </AppText>
        </View>
      </View>
      <ListRow
        icon="car-side"
        title={getVehicleName(vehicle)}
        subtitle={joinCaption(vehicle.year, vehicle.vin ?? vehicle.frameNo)}
        onPress={() => navigation.navigate('VehicleDetail', { vehicleId: vehicle.id }, { pop: true })}
      />
      {deadline.note !== '' && (
        <ListRow icon="note-text-outline" title={deadline.note} subtitle={locale.t('common.note')} />
      )}
    </ListCard>
  )
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.lg },
})

export default DeadlineSummaryCard
