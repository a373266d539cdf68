import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import ActionButton from '@/components/ActionButton'
import AppText from '@/components/AppText'
import { SPACING } from '@/config/theme.config'
import { useLocale } from '@/hooks/useLocale'

interface EstimateFooterProps {
  totalText: string
  canSave: boolean
  isSaving: boolean
  onSave: () => void
}

/** Keeps the total in view while the fields below the total card are edited. */
const EstimateFooter = ({ totalText, canSave, isSaving, onSave }: EstimateFooterProps): ReactElement => {
  const { t } = useLocale()
  return (
    <View style={styles.footer}>
      <View accessible style={styles.part}>
        <AppText variant="caption" color="textSecondary">
          {t('customs.shortTotal')}
        </AppText>
        <AppText variant="heading">{totalText}</AppText>
      </View>
      <ActionButton
        label={t('customs.save')}
        isDisabled={!canSave}
        isBusy={isSaving}
        onPress={onSave}
        style={styles.part}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  part: { flexGrow: 1 },
})

export default EstimateFooter
