import type { ReactElement } from 'react'
import ActionButton from '@/components/ActionButton'
import AppText from '@/components/AppText'
import ScrollScreen from '@/components/layout/ScrollScreen'
import ListCard from '@/components/ListCard'
import ListRow from '@/components/ListRow'
import { useLocale } from '@/hooks/useLocale'
import { usePlaceEntries } from './usePlaceEntries'

const PlacesScreen = (): ReactElement => {
  const { t } = useLocale()
  const { entries, addPlace } = usePlaceEntries()
  return (
    <ScrollScreen
      title={t('map.savedPlaces')}
      footer={<ActionButton label={t('map.newPlace')} icon="plus" onPress={addPlace} />}
    >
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
