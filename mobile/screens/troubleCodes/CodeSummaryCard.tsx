import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import AppText from '@/components/AppText'
import Banner from '@/components/Banner'
import Card from '@/components/Card'
import StatusChip from '@/components/StatusChip'
import { SPACING } from '@/config/theme.config'
import type { TroubleCode } from '@/domain/troubleCodes/troubleCode'
import type { Locale } from '@/lang/locale'

interface CodeSummaryCardProps {
  troubleCode: TroubleCode
  locale: Locale
}

const CodeSummaryCard = ({ troubleCode, locale: { t, language } }: CodeSummaryCardProps): ReactElement => {
  const { code, system, kind, title, meaning, isMeaningConfirmed } = troubleCode
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="figure" selectable>
          {code}
        </AppText>
        <StatusChip label={t(`troubleCodes.system_${system}`)} tone="neutral" />
      </View>
      <AppText role="heading" variant="subheading" selectable>
        {title[language]}
      </AppText>
      {meaning[language] !== title[language] && (
        <AppText color="textSecondary" selectable>
          {meaning[language]}
        </AppText>
      )}
      {kind === 'standard' && !isMeaningConfirmed && <Banner tone="neutral" message={t('troubleCodes.variesByMake')} />}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
})

export default CodeSummaryCard
