import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import AppText from '@/components/AppText'
import Card from '@/components/Card'
import SectionHeader from '@/components/SectionHeader'
import { SPACING } from '@/config/theme.config'
import { listEstimatesByYear } from '@/domain/customs/customsAdvice'
import { TETRI_PER_GEL, type CustomsEstimate } from '@/domain/customs/estimateCustoms'
import { useColors } from '@/hooks/useColors'
import { useLocale } from '@/hooks/useLocale'

interface TotalByYearChartProps {
  estimate: CustomsEstimate
}

/** The longest bar leaves the rest of the row for its year and amount. */
const MAX_BAR_PERCENT = 52

const TotalByYearChart = ({ estimate }: TotalByYearChartProps): ReactElement => {
  const colors = useColors()
  const { t, formatGel } = useLocale()
  const estimates = listEstimatesByYear(estimate)
  const maxTetri = Math.max(...estimates.map(({ totalTetri }) => totalTetri))

  return (
    <>
      <SectionHeader title={t('customs.byYear')} />
      <Card style={styles.chart}>
        {estimates.map(({ year, totalTetri }) => {
          const isSelected = year === estimate.year
          const textProps = isSelected
            ? ({ variant: 'captionStrong' } as const)
            : ({ variant: 'caption', color: 'textSecondary' } as const)
          return (
            <View key={year} accessible style={styles.row}>
              <AppText {...textProps} style={styles.year}>
                {year}
              </AppText>
              <View
                style={[
                  styles.bar,
                  {
                    width: `${(totalTetri / maxTetri) * MAX_BAR_PERCENT}%`,
                    backgroundColor: isSelected ? colors.brand : colors.brandTint,
                  },
                ]}
              />
              <AppText {...textProps}>{formatGel(totalTetri / TETRI_PER_GEL)}</AppText>
            </View>
          )
        })}
      </Card>
    </>
  )
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  year: { fontVariant: ['tabular-nums'] },
  bar: { height: 14, flexShrink: 1, borderRadius: 5 },
})

export default TotalByYearChart
