import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import ActionButton from '@/components/ActionButton'
import Banner from '@/components/Banner'
import { SPACING } from '@/config/theme.config'
import { useStores } from '@/context/RuntimeContext'
import type { Destination } from '@/domain/destinations/destination'
import { getDestinationGapM, summarizeMountainRoute } from '@/domain/destinations/routeSummary'
import type { DrivingRoute } from '@/domain/routing/DrivingRoute'
import { useLocale } from '@/hooks/useLocale'
import { useTravelFormat } from '@/hooks/useTravelFormat'
import { useStartTrip } from '@/screens/guidance/useStartTrip'
import { runInBackground } from '@/utils/logError'
import MapPanel from '../layout/MapPanel'
import ElevationChart from './ElevationChart'
import RouteSteps from './RouteSteps'
import RouteSummary from './RouteSummary'
import RouteWarnings from './RouteWarnings'

interface RoutePanelProps {
  route: DrivingRoute
  destination: Destination
  /** Set when the route begins at a chosen start. Such a route is only previewed, since a trip begins at the car. */
  onClearStart?: () => void
}

const RoutePanel = ({ route, destination, onClearStart }: RoutePanelProps): ReactElement => {
  const { t } = useLocale()
  const { formatRoundedDistance } = useTravelFormat()
  const { places } = useStores()
  const { startTrip, isStarting, dialogs } = useStartTrip()
  const { elevationProfile, maneuvers, warnings } = route
  const remainingGapM = getDestinationGapM(route, destination.coordinate)
  const elevationSummary = summarizeMountainRoute(elevationProfile)

  const handleStart = (): void => {
    runInBackground('Saving a recent destination', places.getState().addRecentDestination(destination))
    startTrip(destination, route)
  }

  return (
    <>
      <MapPanel
        header={<RouteSummary route={route} />}
        details={{ title: t('map.steps', { count: maneuvers.length }), content: <RouteSteps maneuvers={maneuvers} /> }}
        footer={
          onClearStart ? (
            <ActionButton label={t('map.routeFromMyLocation')} variant="outlined" onPress={onClearStart} />
          ) : (
            <ActionButton label={t('map.start')} icon="navigation" isBusy={isStarting} onPress={handleStart} />
          )
        }
      >
        {(warnings.length > 0 || remainingGapM !== null || elevationSummary) && (
          <View style={styles.notes}>
            <RouteWarnings warnings={warnings} />
            {remainingGapM !== null && (
              <Banner
                tone="info"
                icon="walk"
                message={t('map.roadEndsEarly', { distance: formatRoundedDistance(remainingGapM) })}
              />
            )}
            {elevationSummary && <ElevationChart profile={elevationProfile} summary={elevationSummary} />}
          </View>
        )}
      </MapPanel>
      {dialogs}
    </>
  )
}

const styles = StyleSheet.create({
  notes: { gap: SPACING.sm, paddingBottom: SPACING.md },
})

export default RoutePanel
