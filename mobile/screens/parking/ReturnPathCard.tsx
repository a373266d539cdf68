import { useEffect, useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import AppText from '@/components/AppText'
import Banner from '@/components/Banner'
import Card from '@/components/Card'
import { SPACING } from '@/config/theme.config'
import { useDependencies } from '@/context/RuntimeContext'
import { getReturnPath, isPoorPosition, type Position } from '@/domain/parking/parkingSpot'
import { useLocale } from '@/hooks/useLocale'
import { useTravelFormat } from '@/hooks/useTravelFormat'
import { joinCaption } from '@/lang/locale'
import CompassDial from './CompassDial'

interface ReturnPathCardProps {
  parked: Position
  current: Position | null
}

const ReturnPathCard = ({ parked, current }: ReturnPathCardProps): ReactElement => {
  const { t } = useLocale()
  const { formatDistance } = useTravelFormat()
  const { locationProvider } = useDependencies()
  const [headingDeg, setHeadingDeg] = useState<number | null>(null)
  const hasPosition = current !== null

  useEffect(
    () => (hasPosition ? locationProvider.subscribeToCompass(setHeadingDeg) : undefined),
    [locationProvider, hasPosition],
  )

  const path = current && getReturnPath(current, parked, headingDeg)
  const hasDirection = path !== null && !path.isNearby

  return (
    <>
      <Card style={styles.card}>
        <CompassDial arrowDeg={hasDirection ? path.arrowDeg : null} headingDeg={headingDeg ?? 0} />
        {!path && (
          <AppText variant="subheading" isCentered>
            {t('parking.locating')}
          </AppText>
        )}
        {path?.isNearby && (
          <>
            <AppText variant="title" isCentered>
              {t('parking.nearby')}
            </AppText>
            <AppText color="textSecondary" isCentered>
              {t('parking.within', { distance: formatDistance(path.accuracyM) })}
            </AppText>
          </>
        )}
        {hasDirection && (
          <>
            <AppText variant="figure">{formatDistance(path.distanceM)}</AppText>
            <AppText color="textSecondary" isCentered>
              {joinCaption(
                t(`parking.${path.direction}`),
                t('parking.accuracy', { distance: formatDistance(path.accuracyM) }),
              )}
            </AppText>
          </>
        )}
      </Card>
      {isPoorPosition(parked) && (
        <Banner tone="warning" message={t('parking.savedPoorFix', { distance: formatDistance(parked.accuracyM) })} />
      )}
      {hasDirection && headingDeg === null && (
        <Banner tone="info" icon="compass-off-outline" message={t('parking.noCompass')} />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: SPACING.xl },
})

export default ReturnPathCard
