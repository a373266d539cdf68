import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import AppText from '@/components/AppText'
import Icon from '@/components/Icon'
import Touchable from '@/components/Touchable'
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/config/theme.config'
import { useStores } from '@/context/RuntimeContext'
import type { LatLon } from '@/domain/geo/LatLon'
import { useColors } from '@/hooks/useColors'
import { useLocale } from '@/hooks/useLocale'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import MapPanel from '../layout/MapPanel'
import RecentRows from '../RecentRows'
import { useSelectLocation } from '../search/useSelectLocation'
import PlaceShortcuts from './PlaceShortcuts'

interface OverviewPanelProps {
  origin: LatLon | null
}

const OverviewPanel = ({ origin }: OverviewPanelProps): ReactElement => {
  const colors = useColors()
  const { t } = useLocale()
  const navigation = useAppNavigation()
  const recentDestinations = useStore(useStores().places, (state) => state.recentDestinations)
  const openRoute = useSelectLocation({ role: 'destination' })
  const recents = {
    title: t('map.recent'),
    content: <RecentRows destinations={recentDestinations} onSelect={openRoute} />,
  }

  return (
    <MapPanel
      header={
        <Touchable
          onPress={() => navigation.navigate('MapSearch', { target: { role: 'destination' } })}
          style={[styles.searchBox, { backgroundColor: colors.neutralTint }]}
        >
          <Icon name="magnify" color="primary" />
          <AppText variant="input" color="neutral">
            {t('map.whereTo')}
          </AppText>
        </Touchable>
      }
      details={recentDestinations.length > 0 ? recents : undefined}
    >
      <PlaceShortcuts origin={origin} onSelect={openRoute} />
    </MapPanel>
  )
}

const styles = StyleSheet.create({
  searchBox: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
  },
})

export default OverviewPanel
