import type { ReactElement } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { SPACING } from '@/config/theme.config'
import type { Destination } from '@/domain/destinations/destination'
import { getDistanceM } from '@/domain/geo/distance'
import type { LatLon } from '@/domain/geo/LatLon'
import { useLocale } from '@/hooks/useLocale'
import { useTravelFormat } from '@/hooks/useTravelFormat'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { usePlaceEntries } from '../places/usePlaceEntries'
import Shortcut from './Shortcut'

interface PlaceShortcutsProps {
  origin: LatLon | null
  onSelect: (destination: Destination) => void
}

const PlaceShortcuts = ({ origin, onSelect }: PlaceShortcutsProps): ReactElement => {
  const { t } = useLocale()
  const { formatRoundedDistance } = useTravelFormat()
  const navigation = useAppNavigation()
  const { entries, addPlace } = usePlaceEntries()

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {entries.map(({ key, icon, label, destination, editPlace }) =>
        destination ? (
          <Shortcut
            key={key}
            icon={icon}
            label={label}
            caption={origin && formatRoundedDistance(getDistanceM(origin, destination.coordinate))}
            isFilled
            onPress={() => onSelect(destination)}
            onLongPress={editPlace}
          />
        ) : (
          <Shortcut key={key} icon={icon} label={label} caption={t('common.add')} onPress={editPlace} />
        ),
      )}
      <Shortcut icon="plus" label={t('map.newPlaceShort')} onPress={addPlace} />
      {entries.some(({ destination }) => destination) && (
        <Shortcut icon="pencil" label={t('map.editPlaces')} onPress={() => navigation.navigate('Places')} />
      )}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -SPACING.lg },
  content: { gap: 2, paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
})

export default PlaceShortcuts
