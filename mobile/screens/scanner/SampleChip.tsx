import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import StatusChip from '@/components/StatusChip'
import { SPACING } from '@/config/theme.config'
import { useLocale } from '@/hooks/useLocale'

/** Stands in the app bar of every screen that shows the sample. */
const SampleChip = (): ReactElement => {
  const { t } = useLocale()
  return (
    <View style={styles.chip}>
      <StatusChip tone="info" label={t('scanner.sample')} />
    </View>
  )
}

const styles = StyleSheet.create({
  chip: { marginHorizontal: SPACING.sm },
})

export default SampleChip
