import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import AppText from '@/components/AppText'
import Banner from '@/components/Banner'
import Icon, { type IconName } from '@/components/Icon'
import { RADIUS, SPACING } from '@/config/theme.config'
import { sortWarnings } from '@/domain/destinations/routeSummary'
import type { RoadWarningType, RouteWarning } from '@/domain/routing/DrivingRoute'
import { useColors } from '@/hooks/useColors'
import { useLocale } from '@/hooks/useLocale'
import { useTravelFormat } from '@/hooks/useTravelFormat'
import { formatRouteWarning } from '@/lang/formatRoute'

interface RouteWarningsProps {
  warnings: RouteWarning[]
}

const ROAD_WARNING_ICONS: Record<RoadWarningType, IconName> = {
  unpaved: 'road-variant',
  fourWheelDrive: 'car-lifted-pickup',
  seasonal: 'snowflake',
}

/** The occupation line has a banner of its own. The warnings about the road share one, to leave room for the map. */
const RouteWarnings = ({ warnings }: RouteWarningsProps): ReactElement => {
  const colors = useColors()
  const locale = useLocale()
  const travelFormat = useTravelFormat()
  const roadWarnings = sortWarnings(warnings).filter((warning) => warning.type !== 'nearOccupationLine')

  return (
    <>
      {warnings.some(({ type }) => type === 'nearOccupationLine') && (
        <Banner tone="danger" message={locale.t('map.nearOccupationLine')} />
      )}
      {roadWarnings.length > 0 && (
        <View style={[styles.banner, { backgroundColor: colors.warningTint }]}>
          {roadWarnings.map((warning) => (
            <View key={warning.type} style={styles.row}>
              <Icon name={ROAD_WARNING_ICONS[warning.type]} color="warning" size={20} />
              <AppText variant="caption" color="warning" style={styles.text}>
                {formatRouteWarning(locale, travelFormat, warning)}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  banner: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.control },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
})

export default RouteWarnings
