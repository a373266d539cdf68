import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { CarGuidance } from '@/carScreen/CarView'
import AppText from '@/components/AppText'
import LaneArrows from '@/components/maneuver/LaneArrows'
import ManeuverIcon from '@/components/maneuver/ManeuverIcon'
import { LIGHT_COLORS, SPACING } from '@/config/theme.config'
import type { TravelDistance } from '@/lang/formatTravel'
import { joinCaption } from '@/lang/locale'

interface GuidanceCardProps {
  guidance: CarGuidance
}

const UNIT_SYMBOLS = { meters: 'm', kilometers: 'km', feet: 'ft', miles: 'mi' }

/** A car writes the unit itself, in its own language. */
const formatDistance = ({ value, unit }: TravelDistance): string => `${value} ${UNIT_SYMBOLS[unit]}`

const GuidanceCard = ({ guidance: { banner, route } }: GuidanceCardProps): ReactElement => (
  <View style={styles.card}>
    {banner.kind === 'status' ? (
      <AppText variant="bodyStrong" color="onGuidanceBanner">
        {banner.title}
      </AppText>
    ) : (
      <>
        <View style={styles.row}>
          <ManeuverIcon maneuver={banner.next.maneuver} color="onGuidanceBanner" />
          <AppText variant="title" color="onGuidanceBanner">
            {formatDistance(banner.next.distance)}
          </AppText>
        </View>
        <AppText variant="captionStrong" color="onGuidanceBanner">
          {joinCaption(banner.next.instruction, banner.next.roadName)}
        </AppText>
        {banner.next.lanes.length > 0 && <LaneArrows lanes={banner.next.lanes} color="onGuidanceBanner" />}
      </>
    )}
    <AppText variant="caption" color="onGuidanceBanner">
      {joinCaption(route.arrivalTime, formatDistance(route.distance))}
    </AppText>
  </View>
)

const styles = StyleSheet.create({
  card: {
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: SPACING.sm,
    backgroundColor: LIGHT_COLORS.guidanceBanner,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
})

export default GuidanceCard
