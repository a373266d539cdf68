import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import AppText from '@/components/AppText'
import ManeuverIcon from '@/components/maneuver/ManeuverIcon'
import { CONTROL_HEIGHT, SPACING } from '@/config/theme.config'
import type { Maneuver } from '@/domain/routing/DrivingRoute'
import { useColors } from '@/hooks/useColors'
import { useLocale } from '@/hooks/useLocale'
import { useTravelFormat } from '@/hooks/useTravelFormat'
import { formatInstruction, formatRoadName } from '@/lang/formatManeuver'

interface RouteStepsProps {
  maneuvers: Maneuver[]
}

const MIN_SHOWN_LENGTH_M = 10

/** Each step shows the distance to drive after its manoeuvre. */
const RouteSteps = ({ maneuvers }: RouteStepsProps): ReactElement[] => {
  const colors = useColors()
  const locale = useLocale()
  const { formatRoundedDistance } = useTravelFormat()

  return maneuvers.map((maneuver, index) => {
    const roadName = formatRoadName(locale, maneuver)
    const lengthM = (maneuvers[index + 1] ?? maneuver).distanceM - maneuver.distanceM
    return (
      <View key={index} accessible style={[styles.step, { borderColor: colors.outline }]}>
        <View style={styles.icon}>
          <ManeuverIcon maneuver={maneuver} size={32} color="primary" />
        </View>
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{formatInstruction(locale, maneuver)}</AppText>
          {!!roadName && (
            <AppText variant="caption" color="textSecondary">
              {roadName}
            </AppText>
          )}
        </View>
        {lengthM >= MIN_SHOWN_LENGTH_M && (
          <AppText variant="captionStrong" color="textSecondary">
            {formatRoundedDistance(lengthM)}
          </AppText>
        )}
      </View>
    )
  })
}

const styles = StyleSheet.create({
  step: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
  },
  icon: { paddingHorizontal: SPACING.xs },
  texts: { flex: 1 },
})

// The screen renders with every GPS fix, and a long route has about a hundred steps.
export default memo(RouteSteps)
