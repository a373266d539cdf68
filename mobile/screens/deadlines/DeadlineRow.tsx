import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import AppText from '@/components/AppText'
import IconBadge from '@/components/IconBadge'
import StatusChip from '@/components/StatusChip'
import Touchable from '@/components/Touchable'
import { DEADLINE_ICONS } from '@/config/deadlineStyles.config'
import { SPACING } from '@/config/theme.config'
import type { Deadline } from '@/domain/deadlines/deadline'
import { getVehicleName, type Vehicle } from '@/domain/vehicle/vehicle'
import { useColors } from '@/hooks/useColors'
import { useLocale } from '@/hooks/useLocale'
import { useToday } from '@/hooks/useToday'
import { formatDueDate } from '@/lang/formatDeadline'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useCountdown } from './useCountdown'

interface DeadlineRowProps {
  deadline: Deadline
  /** Named in the row, in a list that spans vehicles. */
  vehicle?: Vehicle
}

/** A row of a ListCard. Its chip moves below the texts when they need the width, so that no long word is broken. */
const DeadlineRow = ({ deadline, vehicle }: DeadlineRowProps): ReactElement => {
  const colors = useColors()
  const locale = useLocale()
  const navigation = useAppNavigation()
  const today = useToday()
  const countdown = useCountdown(deadline)

  return (
    <Touchable
      onPress={() => navigation.navigate('Deadline', { deadlineId: deadline.id })}
      style={[styles.row, { borderColor: colors.outline }]}
    >
      <IconBadge icon={DEADLINE_ICONS[deadline.type]} tone={countdown.tone} />
      <View style={styles.content}>
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{locale.t(`deadlines.${deadline.type}`)}</AppText>
          {vehicle && <AppText variant="caption">{getVehicleName(vehicle)}</AppText>}
          <AppText variant="caption" color="textSecondary">
            {formatDueDate(locale, deadline.dueDate, today)}
          </AppText>
        </View>
        <StatusChip {...countdown} />
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md, borderTopWidth: 1 },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  texts: { maxWidth: '100%' },
})

export default DeadlineRow
