import { useMemo, type ReactElement } from 'react'
import { useStore } from 'zustand'
import ActionButton from '@/components/ActionButton'
import AppText from '@/components/AppText'
import ScrollScreen from '@/components/layout/ScrollScreen'
import ListCard from '@/components/ListCard'
import ListRow from '@/components/ListRow'
import { useStores } from '@/context/RuntimeContext'
import { useLocale } from '@/hooks/useLocale'
import { PLACE_MARKERS } from '../appearance'
import MapCard from './MapCard'
import { usePlaceEntries } from './usePlaceEntries'

const PlacesScreen = (): ReactElement => {
  const { t } = useLocale()
  const { entries, addPlace } = usePlaceEntries()
  const places = useStore(useStores().places, (state) => state.places)
  const markers = useMemo(
    () => places.map(({ kind, coordinate }) => ({ kind: PLACE_MARKERS[kind], coordinate })),
    [places],
  )

  return (
    <ScrollScreen
      title={t('map.savedPlaces')}
      footer={<ActionButton label={t('map.newPlace')} icon="plus" onPress={addPlace} />}
    >
      <MapCard markers={markers} />
      <ListCard>
        {entries.map(({ key, icon, label, destination, editPlace }) => (
          <ListRow
            key={key}
            icon={icon}
            tone={destination ? 'primary' : 'neutral'}
            title={label}
            subtitle={destination?.detail ?? t('map.notSet')}
            onPress={editPlace}
          />
        ))}
      </ListCard>
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('map.placesNote')}
      </AppText>
    </ScrollScreen>
  )
}

export default PlacesScreen
