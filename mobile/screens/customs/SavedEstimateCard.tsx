import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import AppText from '@/components/AppText'
import DetailRow from '@/components/DetailRow'
import IconButton from '@/components/IconButton'
import ListCard from '@/components/ListCard'
import ListRow from '@/components/ListRow'
import { SPACING } from '@/config/theme.config'
import type { SavedEstimate } from '@/domain/customs/estimateCustoms'
import { getVehicleName } from '@/domain/vehicle/vehicle'
import { useLocale } from '@/hooks/useLocale'
import { usePaidFeatureLink } from '@/hooks/usePaidFeatureLink'
import { useShareText } from '@/hooks/useShareText'
import { useVehicle } from '@/hooks/useVehicles'
import { formatTetri } from '@/lang/formatMoney'
import { joinCaption } from '@/lang/locale'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { describeEstimateVehicle, formatSharedEstimate, listEstimateParts } from './describeEstimate'

interface SavedEstimateCardProps {
  estimate: SavedEstimate
  onDelete: () => void
}

const SavedEstimateCard = ({ estimate, onDelete }: SavedEstimateCardProps): ReactElement => {
  const locale = useLocale()
  const { t, formatDate } = locale
  const navigation = useAppNavigation()
  const shareText = useShareText()
  const vehicle = useVehicle(estimate.vehicleId)
  const calculatorLink = usePaidFeatureLink('customs', () =>
    navigation.navigate('Customs', { input: estimate, vehicleId: vehicle?.id }),
  )

  return (
    <ListCard>
      <View style={styles.summary}>
        <View style={styles.header}>
          <AppText variant="title" style={styles.total}>
            {formatTetri(locale, estimate.totalTetri)}
          </AppText>
          <IconButton
            icon="share-variant-outline"
            label={t('common.share')}
            onPress={() => shareText(formatSharedEstimate(locale, estimate))}
          />
          <IconButton icon="trash-can-outline" label={t('common.delete')} onPress={onDelete} />
        </View>
        <AppText>{joinCaption(vehicle && getVehicleName(vehicle), describeEstimateVehicle(locale, estimate))}</AppText>
        <AppText variant="caption" color="textSecondary">
          {joinCaption(formatDate(estimate.importDate), t('customs.rateTable', { version: estimate.rateTableVersion }))}
        </AppText>
      </View>
      {listEstimateParts(locale, estimate).map(({ label, amountText }) => (
        <DetailRow key={label} label={label} value={amountText} />
      ))}
      <ListRow title={t('customs.recalculate')} {...calculatorLink} />
    </ListCard>
  )
}

const styles = StyleSheet.create({
  summary: { paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.sm },
  total: { flex: 1 },
})

export default SavedEstimateCard
