import { useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import AppText from '@/components/AppText'
import ListCard from '@/components/ListCard'
import ListRow from '@/components/ListRow'
import DeleteDialog from '@/components/overlays/DeleteDialog'
import SectionHeader from '@/components/SectionHeader'
import { SPACING } from '@/config/theme.config'
import { useStores } from '@/context/RuntimeContext'
import type { LatLon } from '@/domain/geo/LatLon'
import { useLocale } from '@/hooks/useLocale'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import CategoryChips from '../CategoryChips'
import { usePlaceEntries } from '../places/usePlaceEntries'
import RecentRows from '../RecentRows'
import PointRow from './PointRow'
import { useSelectLocation, type SelectionTarget } from './useSelectLocation'

interface SearchSuggestionsProps {
  target: SelectionTarget
  origin: LatLon | null
  onSelectQuery: (query: string) => void
}

/** What search offers before anything is typed. The label of a category is also its search keyword. */
const SearchSuggestions = ({ target, origin, onSelectQuery }: SearchSuggestionsProps): ReactElement => {
  const { t } = useLocale()
  const navigation = useAppNavigation()
  const { recentDestinations, clearRecentDestinations } = useStore(useStores().places)
  const { entries } = usePlaceEntries()
  const selectLocation = useSelectLocation(target)
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false)
  const isForPlace = target.role === 'place'

  return (
    <>
      {target.role === 'destination' && origin && (
        <CategoryChips onPress={(category) => onSelectQuery(t(`mapCategories.${category}`))} style={styles.chips} />
      )}
      <ListCard>
        {isForPlace && origin && (
          <PointRow icon="crosshairs-gps" title={t('map.myLocation')} coordinate={origin} onSelect={selectLocation} />
        )}
        {entries.map(
          ({ key, icon, label, destination }) =>
            destination &&
            !isForPlace && (
              <ListRow
                key={key}
                icon={icon}
                title={label}
                subtitle={destination.detail ?? undefined}
                onPress={() => selectLocation(destination)}
              />
            ),
        )}
        <ListRow
          icon="map-search-outline"
          tone="info"
          title={t('map.chooseOnMap')}
          onPress={() => navigation.replace('PointPicker', { target })}
        />
      </ListCard>
      {recentDestinations.length > 0 && (
        <>
          <SectionHeader
            title={t('map.recent')}
            action={{ label: t('map.clear'), onPress: () => setIsConfirmingDeletion(true) }}
          />
          <ListCard>
            <RecentRows destinations={recentDestinations} onSelect={selectLocation} />
          </ListCard>
        </>
      )}
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('map.searchHint')}
      </AppText>
      {isConfirmingDeletion && (
        <DeleteDialog
          title={t('map.clearRecentTitle')}
          message={t('map.clearRecentMessage')}
          onDelete={clearRecentDestinations}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  chips: { marginHorizontal: -SPACING.lg },
})

export default SearchSuggestions
