import { useCallback, useEffect, useState, type ReactElement } from 'react'
import { useStore } from 'zustand'
import IconButton from '@/components/IconButton'
import CardList from '@/components/layout/CardList'
import ScreenFrame from '@/components/layout/ScreenFrame'
import { useStores } from '@/context/RuntimeContext'
import type { ListingSort, MarketFilters } from '@/domain/market/marketFilters'
import { useLocale } from '@/hooks/useLocale'
import type { ScreenProps } from '@/navigation/routeTypes'
import FilterChips from './FilterChips'
import { getComparableMedian } from './getComparableMedian'
import ListingCard from './ListingCard'
import MarketListState from './MarketListState'
import PriceHistogram from './PriceHistogram'
import SortButton from './SortButton'

const NO_FILTERS: MarketFilters = {}

const MarketScreen = ({ navigation, route }: ScreenProps<'Market'>): ReactElement => {
  const { t } = useLocale()
  const { listings, summary, searchListings, loadNextPage } = useStore(useStores().market)
  const [sort, setSort] = useState<ListingSort>('newest')
  const filters = route.params?.filters ?? NO_FILTERS

  const runSearch = useCallback(() => searchListings({ filters, sort }), [searchListings, filters, sort])
  useEffect(() => void runSearch(), [runSearch])

  const openFilters = (): void => navigation.navigate('MarketFilters', { filters })
  const comparableMedianGel = getComparableMedian(filters, summary)

  return (
    <ScreenFrame
      title={t('market.title')}
      actions={
        <>
          <SortButton sort={sort} onChange={setSort} />
          <IconButton icon="tune-variant" label={t('market.filters')} color="onAppBar" onPress={openFilters} />
        </>
      }
    >
      <CardList
        data={listings}
        keyExtractor={({ id }) => id}
        renderCard={(listing) => (
          <ListingCard listing={listing} medianGel={comparableMedianGel} showsMake={!filters.model} />
        )}
        header={
          <>
            <FilterChips filters={filters} onEditFilters={openFilters} />
            {summary && summary.listingCount > 0 && <PriceHistogram summary={summary} />}
          </>
        }
        footer={<MarketListState onRetry={runSearch} onEditFilters={openFilters} />}
        onEndReached={loadNextPage}
        onRefresh={runSearch}
      />
    </ScreenFrame>
  )
}

export default MarketScreen
