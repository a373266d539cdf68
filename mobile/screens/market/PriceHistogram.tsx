import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import AppText from '@/components/AppText'
import Card from '@/components/Card'
import { SPACING } from '@/config/theme.config'
import { useColors } from '@/hooks/useColors'
import { useLocale } from '@/hooks/useLocale'
import { formatListingCount } from '@/lang/formatListingCount'
import type { ListingSummary } from '@/services/generated/types.gen'

interface PriceHistogramProps {
  summary: ListingSummary
}

const MAX_BAR_HEIGHT = 56
const MIN_BAR_HEIGHT = 3

const getMedianBinIndex = ({ medianGel, histogram }: ListingSummary): number | null => {
  if (medianGel === null || histogram === null) {
    return null
  }
  const { fromGel, toGel, counts } = histogram
  return Math.min(Math.floor(((medianGel - fromGel) / (toGel - fromGel)) * counts.length), counts.length - 1)
}

const PriceHistogram = ({ summary }: PriceHistogramProps): ReactElement => {
  const colors = useColors()
  const locale = useLocale()
  const { t, formatGel } = locale
  const { listingCount, medianGel, histogram } = summary
  const medianBinIndex = getMedianBinIndex(summary)

  return (
    <Card>
      <View style={styles.row}>
        <AppText variant="bodyStrong">{formatListingCount(locale, listingCount)}</AppText>
        {medianGel !== null && (
          <AppText variant="caption" color="textSecondary">
            {t('market.median', { amount: formatGel(medianGel) })}
          </AppText>
        )}
      </View>
      {histogram && (
        <View
          accessible
          role="img"
          aria-label={t('market.histogram', { from: formatGel(histogram.fromGel), to: formatGel(histogram.toGel) })}
        >
          <View style={styles.bars}>
            {histogram.counts.map((count, index) => (
              <View
                key={index}
                style={[
                  styles.bar,
                  {
                    height: Math.max((count / Math.max(...histogram.counts)) * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT),
                    backgroundColor: index === medianBinIndex ? colors.brand : colors.brandTint,
                  },
                ]}
              />
            ))}
          </View>
          <View style={styles.row}>
            <AppText variant="caption" color="textSecondary">
              {formatGel(histogram.fromGel)}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {formatGel(histogram.toGel)}
            </AppText>
          </View>
        </View>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  bars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.xs,
    marginTop: SPACING.md,
    marginBottom: SPACING.xs,
  },
  bar: { flex: 1, borderRadius: 5 },
})

export default PriceHistogram
