import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import AppText from '@/components/AppText'
import IconBadge from '@/components/IconBadge'
import LaneArrows from '@/components/maneuver/LaneArrows'
import ManeuverIcon from '@/components/maneuver/ManeuverIcon'
import { FLOATING_SHADOW, RADIUS, SPACING } from '@/config/theme.config'
import type { GuidanceState } from '@/domain/guidance/GuidanceState'
import type { TripProgress } from '@/domain/guidance/tripProgress'
import { useColors } from '@/hooks/useColors'
import { useIsLargeText } from '@/hooks/useIsLargeText'
import { useLocale } from '@/hooks/useLocale'
import { useTravelFormat } from '@/hooks/useTravelFormat'
import { formatInstruction, formatRoadName } from '@/lang/formatManeuver'
import { useFloatingSurface } from '@/components/map/useFloatingSurface'

interface ManeuverBannerProps {
  guidance: GuidanceState
  progress: TripProgress
}

const MIN_REGULAR_WIDTH = 360

/** The next manoeuvre, or the reason why there is none to show. */
const ManeuverBanner = ({ guidance, progress }: ManeuverBannerProps): ReactElement => {
  const colors = useColors()
  const surface = useFloatingSurface()
  const isLargeText = useIsLargeText()
  const isCompact = useWindowDimensions().width < MIN_REGULAR_WIDTH || isLargeText
  const locale = useLocale()
  const { formatRoundedDistance } = useTravelFormat()
  const { maneuver, chainedManeuver, maneuverDistanceM, lanes } = progress
  const roadName = formatRoadName(locale, maneuver)

  if (guidance.signal === 'lost' || guidance.status === 'offRoute') {
    const problem = guidance.signal === 'lost' ? 'lost' : 'offRoute'
    return (
      <View role="alert" style={[styles.banner, styles.main, surface]}>
        {!isLargeText && <IconBadge icon={problem === 'lost' ? 'crosshairs-off' : 'map-marker-off'} tone="warning" />}
        <View style={styles.texts}>
          <AppText variant="heading">{locale.t(`guidance.${problem}`)}</AppText>
          <AppText color="textSecondary">{locale.t(`guidance.${problem}Message`)}</AppText>
        </View>
      </View>
    )
  }

  return (
    <View style={[styles.banner, { backgroundColor: colors.guidanceBannerShade }]}>
      <View style={[styles.main, { backgroundColor: colors.guidanceBanner }]}>
        <ManeuverIcon maneuver={maneuver} size={isCompact ? 56 : 68} color="onGuidanceBanner" />
        <View style={styles.texts}>
          <AppText variant="figure" color="onGuidanceBanner">
            {formatRoundedDistance(maneuverDistanceM)}
          </AppText>
          <AppText
            role="heading"
            aria-live="polite"
            variant={isCompact ? 'subheading' : 'heading'}
            color="onGuidanceBanner"
          >
            {formatInstruction(locale, maneuver)}
          </AppText>
          {roadName !== null && (
            <AppText variant={isCompact ? 'body' : 'input'} color="onGuidanceBanner" numberOfLines={2}>
              {roadName}
            </AppText>
          )}
        </View>
      </View>
      {lanes.length > 0 && (
        <View style={styles.lanes}>
          <LaneArrows lanes={lanes} color="onGuidanceBanner" />
        </View>
      )}
      {chainedManeuver && (
        <View style={[styles.chained, { borderColor: colors.guidanceBanner }]}>
          <AppText variant="subheading" color="onGuidanceBanner">
            {locale.t('guidance.thenLabel')}
          </AppText>
          <ManeuverIcon maneuver={chainedManeuver} size={28} color="onGuidanceBanner" />
          <AppText color="onGuidanceBanner" style={styles.texts}>
            {formatInstruction(locale, chainedManeuver)}
          </AppText>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADIUS.card, overflow: 'hidden', boxShadow: FLOATING_SHADOW },
  main: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  texts: { flex: 1 },
  lanes: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  chained: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
  },
})

export default ManeuverBanner
