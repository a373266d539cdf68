import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import ActionButton from '@/components/ActionButton'
import AppText from '@/components/AppText'
import Card from '@/components/Card'
import { SPACING } from '@/config/theme.config'
import type { VehicleDeadline } from '@/domain/deadlines/deadline'
import { proposeNextDueDate } from '@/domain/deadlines/nextDueDate'
import { useLocale } from '@/hooks/useLocale'
import { useToday } from '@/hooks/useToday'
import DueDateField from './DueDateField'
import { useDeadlineAccess } from './useDeadlineAccess'
import { useDeadlineForm } from './useDeadlineForm'

/** Offers the deadline that follows a done one, with the same reminders. */
const NextDateProposal = (entry: VehicleDeadline): ReactElement => {
  const { vehicleId, type, reminderDays } = entry.deadline
  const { t } = useLocale()
  const { runWithTypeAccess } = useDeadlineAccess(entry.vehicle)
  const dueDate = proposeNextDueDate(entry, useToday())
  const { form, saveDeadline, isSaving } = useDeadlineForm({ vehicleId, type, dueDate, reminderDays, note: '' })

  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <AppText role="heading" variant="subheading">
          {t('deadlines.nextTitle')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t(`deadlines.${type}NextHint`)}
        </AppText>
      </View>
      <DueDateField form={form} label={t('deadlines.nextDueDate')} />
      <ActionButton
        label={t('deadlines.saveNext')}
        isBusy={isSaving}
        onPress={() => runWithTypeAccess(type, saveDeadline)}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  texts: { gap: SPACING.xs },
})

export default NextDateProposal
