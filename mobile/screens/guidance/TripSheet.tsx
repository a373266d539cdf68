import { useMemo, type ReactElement } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import ListRow from '@/components/ListRow'
import Sheet from '@/components/overlays/Sheet'
import { SPACING } from '@/config/theme.config'
import type { Destination } from '@/domain/destinations/destination'
import { summarizeMountainRoute } from '@/domain/destinations/routeSummary'
import type { GuidanceState } from '@/domain/guidance/GuidanceState'
import type { TripProgress } from '@/domain/guidance/tripProgress'
import { useLocale } from '@/hooks/useLocale'
import { useShareText } from '@/hooks/useShareText'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import ElevationChart from '../map/routePreview/ElevationChart'
import RouteSteps from '../map/routePreview/RouteSteps'
import { useArrivalTime } from './useArrivalTime'

interface TripSheetProps {
  destination: Destination
  guidance: GuidanceState
  progress: TripProgress
  isVisible: boolean
  onClose: () => void
}

/** What lies ahead, and what the driver can do without ending the trip. */
const TripSheet = ({
  destination,
  guidance: { route, distanceM },
  progress: { maneuver, remainingDurationS },
  isVisible,
  onClose,
}: TripSheetProps): ReactElement => {
  const { t } = useLocale()
  const navigation = useAppNavigation()
  const shareText = useShareText()
  const time = useArrivalTime(remainingDurationS)
  const elevationSummary = useMemo(() => summarizeMountainRoute(route.elevationProfile), [route])
  const remainingManeuvers = useMemo(() => route.maneuvers.slice(route.maneuvers.indexOf(maneuver)), [route, maneuver])

  const openSearch = (): void => {
    onClose()
    navigation.push('MapSearch', { target: { role: 'destination' } })
  }

  return (
    <Sheet title={destination.label} isVisible={isVisible} onClose={onClose}>
      <ScrollView>
        {elevationSummary && (
          <View style={styles.chart}>
            <ElevationChart profile={route.elevationProfile} summary={elevationSummary} drivenDistanceM={distanceM} />
          </View>
        )}
        <ListRow icon="magnify" title={t('guidance.changeDestination')} onPress={openSearch} />
        <ListRow
          icon="share-variant-outline"
          title={t('guidance.shareArrival')}
          onPress={() => shareText(t('guidance.arrivalMessage', { time }))}
        />
        <RouteSteps maneuvers={remainingManeuvers} />
      </ScrollView>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  chart: { paddingBottom: SPACING.md },
})

export default TripSheet
