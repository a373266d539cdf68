import { useRecyclingState } from '@shopify/flash-list'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import AppText from '@/components/AppText'
import Icon from '@/components/Icon'
import ListCard from '@/components/ListCard'
import ListRow from '@/components/ListRow'
import TextButton from '@/components/TextButton'
import { SPACING } from '@/config/theme.config'
import { getVehicleName } from '@/domain/vehicle/vehicle'
import { useLocale } from '@/hooks/useLocale'
import { formatListingCount } from '@/lang/formatListingCount'
import type { LocalModel } from '@/services/generated/types.gen'
import { useOpenListings } from './useOpenListings'

interface LocalModelCardProps {
  model: LocalModel
}

const COLLAPSED_YEAR_COUNT = 2

const LocalModelCard = ({ model }: LocalModelCardProps): ReactElement => {
  const locale = useLocale()
  const { t, formatGel } = locale
  const openListings = useOpenListings(model)
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [model])
  const visibleYears = isExpanded ? model.years : model.years.slice(0, COLLAPSED_YEAR_COUNT)
  const hiddenCount = model.years.length - visibleYears.length

  return (
    <ListCard>
      <AppText role="heading" variant="subheading" style={styles.name}>
        {getVehicleName(model)}
      </AppText>
      {visibleYears.map(({ year, medianGel, listingCount }) => (
        <ListRow
          key={year}
          title={String(year)}
          subtitle={formatListingCount(locale, listingCount)}
          onPress={() => openListings(year)}
          trailing={
            <>
              <AppText variant="subheading">{formatGel(medianGel)}</AppText>
              <Icon name="chevron-right" color="textSecondary" />
            </>
          }
        />
      ))}
      {hiddenCount > 0 && (
        <TextButton label={t('wallet.olderYears', { count: hiddenCount })} onPress={() => setIsExpanded(true)} />
      )}
    </ListCard>
  )
}

const styles = StyleSheet.create({
  name: { paddingVertical: SPACING.md },
})

export default LocalModelCard
