import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import AppText from '@/components/AppText'
import Card from '@/components/Card'
import StatusChip from '@/components/StatusChip'
import { GLASS_COLORS } from '@/components/vehicleArtwork/paints'
import { SPACING, type ColorName } from '@/config/theme.config'
import type { AuctionRecord } from '@/domain/auction/auctionHistory'
import { BODY_AREAS, listDamagedAreas, type BodyArea } from '@/domain/auction/damage'
import { useColors } from '@/hooks/useColors'
import { useLocale } from '@/hooks/useLocale'

interface DamageDiagramProps {
  records: AuctionRecord[]
}

/** A car from above, facing right, so its left side is at the top. */
const AREA_PATHS: Record<BodyArea, string> = {
  front: 'M206 12h40c30 0 46 18 46 53s-16 53-46 53h-40c8-14 12-32 12-53s-4-39-12-53z',
  rear: 'M66 12H42C18 12 8 28 8 65s10 53 34 53h24c-7-14-10-32-10-53s3-39 10-53z',
  left: 'M66 12h140l-30 18H92z',
  right: 'M66 118h140l-30-18H92z',
  roof: 'M92 30h84c3 10 5 22 5 35s-2 25-5 35H92c-3-10-4-22-4-35s1-25 4-35z',
}
const GLASS_PATH = 'M56 12h162v106H56z'
const MIRRORS_PATH = 'M190 13l-5-11h8l7 11zM190 117l-5 11h8l7-11z'

const DamageDiagram = ({ records }: DamageDiagramProps): ReactElement | null => {
  const colors = useColors()
  const { t } = useLocale()
  const primaryAreas = listDamagedAreas(records, 'primaryDamage')
  const secondaryAreas = listDamagedAreas(records, 'secondaryDamage')
  // An unmarked car would read as undamaged, although flood or fire has no area.
  if (primaryAreas.length + secondaryAreas.length === 0) {
    return null
  }

  const getAreaColor = (area: BodyArea): ColorName => {
    if (primaryAreas.includes(area)) {
      return 'danger'
    }
    return secondaryAreas.includes(area) ? 'roadSignWarning' : 'outlineStrong'
  }

  return (
    <Card style={styles.diagram}>
      <View accessible role="img" aria-label={t('auction.diagram')}>
        <Svg width="100%" height={130} viewBox="0 0 300 130">
          <Path d={GLASS_PATH} fill={GLASS_COLORS.top} />
          <Path d={MIRRORS_PATH} fill={colors.textSecondary} />
          {BODY_AREAS.map((area) => (
            <Path
              key={area}
              d={AREA_PATHS[area]}
              fill={colors[getAreaColor(area)]}
              stroke={colors.surface}
              strokeWidth={2.5}
              strokeLinejoin="round"
            />
          ))}
        </Svg>
        <View style={styles.ends}>
          <AppText variant="caption" color="textSecondary">
            {t('auction.rear')}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t('auction.front')}
          </AppText>
        </View>
      </View>
      <View style={styles.legend}>
        <StatusChip tone="danger" icon="circle" label={t('auction.primaryDamage')} />
        <StatusChip tone="warning" icon="circle-half-full" label={t('auction.secondaryDamage')} />
      </View>
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('auction.diagramNote')}
      </AppText>
    </Card>
  )
}

const styles = StyleSheet.create({
  diagram: { gap: SPACING.sm },
  ends: { flexDirection: 'row', justifyContent: 'space-between' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm },
})

export default DamageDiagram
