import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import AppText from '@/components/AppText'
import Card from '@/components/Card'
import Icon from '@/components/Icon'
import { SPACING } from '@/config/theme.config'
import { TETRI_PER_GEL } from '@/domain/customs/estimateCustoms'
import { getVehicleName } from '@/domain/vehicle/vehicle'
import { planImport, type AuctionModel, type ImportTerms } from '@/domain/wallet/importPlan'
import { useLocale } from '@/hooks/useLocale'
import { formatEngine } from '@/lang/formatVehicle'
import { joinCaption } from '@/lang/locale'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import BidRows from './BidRows'

interface AuctionModelCardProps {
  model: AuctionModel
  terms: ImportTerms
}

/** Shows the model's newest variant that fits. */
const AuctionModelCard = ({ model, terms }: AuctionModelCardProps): ReactElement => {
  const locale = useLocale()
  const navigation = useAppNavigation()
  const [variant] = model.variants
  const { landedCost, highestBidUsd } = planImport(variant, terms)
  const hasTypicalBid = variant.typicalBidUsd !== null

  return (
    <Card onPress={() => navigation.navigate('LandedCost', { model, budgetGel: terms.budgetGel })} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.texts}>
          <AppText variant="subheading">{getVehicleName(model)}</AppText>
          <AppText variant="caption" color="textSecondary">
            {joinCaption(variant.year, formatEngine(locale, variant.engineCc, variant.fuel))}
          </AppText>
          <View style={styles.total}>
            {hasTypicalBid && (
              <AppText variant="title">{locale.formatGel(landedCost.totalTetri / TETRI_PER_GEL)}</AppText>
            )}
            <AppText variant="caption" color="textSecondary">
              {locale.t(hasTypicalBid ? 'wallet.landedCost' : 'wallet.fewSales')}
            </AppText>
          </View>
        </View>
        <Icon name="chevron-right" color="textSecondary" />
      </View>
      <BidRows variant={variant} highestBidUsd={highestBidUsd} />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { paddingBottom: 0 },
  header: { flexDirection: 'row', marginBottom: SPACING.md },
  texts: { flex: 1 },
  total: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
    marginTop: SPACING.sm,
  },
})

export default AuctionModelCard
