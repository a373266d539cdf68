import { useState, type ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import AppText from '@/components/AppText'
import ListRow from '@/components/ListRow'
import Sheet from '@/components/overlays/Sheet'
import StatusChip from '@/components/StatusChip'
import { SPACING } from '@/config/theme.config'
import type { Readiness } from '@/domain/obd/values/monitors'
import { useLocale } from '@/hooks/useLocale'

interface ReadinessRowProps {
  readiness: Readiness
}

const MONITOR_STATES = [
  { state: 'incomplete', tone: 'warning' },
  { state: 'complete', tone: 'success' },
] as const

const ReadinessRow = ({ readiness }: ReadinessRowProps): ReactElement => {
  const { t } = useLocale()
  const [isOpen, setIsOpen] = useState(false)
  const incompleteCount = readiness.incomplete.length

  return (
    <>
      <ListRow
        icon="check-decagram-outline"
        title={t('scanner.readiness')}
        subtitle={t(incompleteCount === 0 ? 'scanner.readinessComplete' : 'scanner.readinessIncomplete', {
          count: incompleteCount,
        })}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={t('scanner.readiness')} isVisible={isOpen} onClose={() => setIsOpen(false)}>
        <ScrollView>
          <AppText color="textSecondary" style={styles.hint}>
            {t('scanner.readinessHint')}
          </AppText>
          {MONITOR_STATES.flatMap(({ state, tone }) =>
            readiness[state].map((monitor) => (
              <ListRow
                key={monitor}
                title={t(`scanner.monitor_${monitor}`)}
                trailing={<StatusChip tone={tone} label={t(`scanner.monitorState_${state}`)} />}
              />
            )),
          )}
        </ScrollView>
      </Sheet>
    </>
  )
}

const styles = StyleSheet.create({
  hint: { marginBottom: SPACING.md },
})

export default ReadinessRow
